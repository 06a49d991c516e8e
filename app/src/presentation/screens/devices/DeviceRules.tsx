import type { Device, Rule, RuleTrigger } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  type IconName,
  ListRow,
  Notice,
  RowGroup,
  Text,
  Toggle,
} from '../../components';
import { GUTTER } from '../../constants/theme';
import {
  useAction,
  useAppNavigation,
  useIsReachable,
  useSite,
} from '../../hooks';
import { updateRule } from '../../store/devices.store';
import { describeRuleLimits, nameRule, quoteRule } from './device-words';

const TRIGGER_ICONS: Record<RuleTrigger, IconName> = {
  surplus: 'white-balance-sunny',
  price: 'tag-outline',
  time: 'clock-outline',
};

interface Props {
  device: Device;
  /** The device's own. */
  rules: Rule[];
}

function RuleRow({ device, rules, rule }: Props & { rule: Rule }): ReactNode {
  const { siteId, format } = useSite();
  const { navigate } = useAppNavigation();
  const isReachable = useIsReachable();
  const enable = useAction((enabled: boolean) =>
    updateRule({ siteId, ruleId: rule.id, body: { enabled } }),
  );
  const name = nameRule(rule, format);
  return (
    <>
      <ListRow
        icon={TRIGGER_ICONS[rule.trigger]}
        tone={rule.enabled ? 'primary' : 'neutral'}
        title={name}
        detail={describeRuleLimits(rule)}
        onPress={() => navigate('RuleEditor', { device, rule })}
        control={
          <Toggle
            label={`Use the rule ${name}`}
            isOn={rule.enabled}
            disabled={!isReachable || enable.isPending}
            onChange={enable.run}
          />
        }
      />
      {rule.conflictsWith && (
        <View style={styles.flag}>
          <Notice
            tone="warning"
            message={`Conflicts with ${quoteRule(rule.conflictsWith, rules, format)}, which was edited later and wins.`}
          />
        </View>
      )}
    </>
  );
}

export function DeviceRules({ device, rules }: Props): ReactNode {
  if (rules.length === 0) {
    return (
      <Card>
        <Text tone="muted">
          No rules yet. Add one to run {device.name} on spare solar, at a low
          price or by the clock.
        </Text>
      </Card>
    );
  }
  return (
    <RowGroup>
      {rules.map(rule => (
        <RuleRow key={rule.id} device={device} rules={rules} rule={rule} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ flag: { paddingBottom: GUTTER } });
