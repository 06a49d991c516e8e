import {
  ACTIONS_BY_KIND,
  type Device,
  type RuleDraft,
  ruleDraftSchema,
  type RuleTrigger,
  withoutOtherTriggers,
} from '@noonwatt/core/contract';
import { WEEK } from '@noonwatt/core/format';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  type Choice,
  ChoiceField,
  Form,
  NumberField,
  Screen,
  SubmitButton,
  WeekdaysField,
} from '../../components';
import { useAction, useAppNavigation, useSite } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';
import { addRule, deleteRule, updateRule } from '../../store/devices.store';
import { ACTION_WORDS } from './device-words';
import { TriggerFields } from './TriggerFields';

const TRIGGERS: Choice<RuleTrigger>[] = [
  { value: 'surplus', label: 'There is solar surplus' },
  { value: 'price', label: 'The price is low' },
  { value: 'time', label: 'At set times' },
];

function firstDraft(
  { id, kind }: Device,
  hasSolar: boolean,
): Partial<RuleDraft> {
  return {
    deviceId: id,
    trigger: hasSolar ? 'surplus' : 'time',
    action: kind === 'heat_pump' ? 'boost' : 'on',
    days: [...WEEK].sort(),
  };
}

export function RuleEditorScreen({
  route,
}: ScreenProps<'RuleEditor'>): ReactNode {
  const { device, rule } = route.params;
  const { siteId, site } = useSite();
  const navigation = useAppNavigation();
  const remove = useAction(
    async (ruleId: string) => {
      await deleteRule({ siteId, ruleId });
      navigation.goBack();
    },
    {
      confirm: {
        title: 'Delete this rule?',
        message: `If it is running now, ${device.name} is switched back.`,
        confirmLabel: 'Delete',
      },
      success: 'Rule deleted',
    },
  );

  async function save(body: RuleDraft): Promise<void> {
    await (rule
      ? updateRule({ siteId, ruleId: rule.id, body })
      : addRule({ siteId, body }));
    navigation.goBack();
  }

  return (
    <Form
      schema={ruleDraftSchema}
      initialValues={{
        ...(rule ?? firstDraft(device, site.hasSolar)),
        startTime: rule?.startTime ?? '10:00',
        endTime: rule?.endTime ?? '16:00',
      }}
      prepare={withoutOtherTriggers}
      asksBeforeLeaving={!remove.isPending}
      onSubmit={save}
    >
      {values => (
        <Screen
          title={rule ? 'Edit rule' : 'New rule'}
          canRefresh={false}
          footer={<SubmitButton label="Save rule" />}
        >
          <Card>
            <ChoiceField name="trigger" label="When" options={TRIGGERS} />
            <TriggerFields {...values} />
            <WeekdaysField name="days" label="On these days" />
          </Card>
          <Card>
            <ChoiceField
              name="action"
              as="segmented"
              label={`Switch ${device.name}`}
              hint="This is undone when the rule ends"
              options={ACTIONS_BY_KIND[device.kind].map(value => ({
                value,
                label: ACTION_WORDS[value].label,
              }))}
            />
            <NumberField
              name="maxRuntimeMin"
              label="Maximum runtime a day"
              unit="min"
              placeholder="No limit"
              isNullable
            />
          </Card>
          {rule && (
            <Button
              label="Delete rule"
              icon="trash-can-outline"
              variant="plainDanger"
              onPress={() => remove.run(rule.id)}
              isPending={remove.isPending}
            />
          )}
        </Screen>
      )}
    </Form>
  );
}
