import {
  type Charger,
  chargerErrors,
  type ChargerSettings,
  chargerSettingsSchema,
} from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  Card,
  ChoiceField,
  ChoiceRows,
  Form,
  Loaded,
  NumberField,
  Screen,
  Section,
  showBanner,
  SubmitButton,
  useFormField,
} from '../../../components';
import { useAppNavigation, useRemote, useSite } from '../../../hooks';
import {
  chargerStore,
  schedulesStore,
  updateCharger,
} from '../../../store/charger.store';
import { describeRange, POWER_PRESETS } from './power-presets';
import { priorityChoices } from './priority-words';
import { announcePriority } from './usePriority';

const TITLE = 'Charger settings';
const IN_KILOWATTS = { unit: 'kW', scale: 1000 };

function PowerFields(): ReactNode {
  const { format } = useSite();
  const least = useFormField<number>('minPowerW');
  const most = useFormField<number>('maxPowerW');
  const chosen = POWER_PRESETS.findIndex(
    ({ minPowerW, maxPowerW }) =>
      minPowerW === least.value && maxPowerW === most.value,
  );
  return (
    <Section title="Charger power">
      <ChoiceRows
        label="Connection"
        value={chosen}
        options={POWER_PRESETS.map((preset, value) => ({
          value,
          label: preset.name,
          detail: describeRange(preset, format),
        }))}
        onChange={index => {
          least.onChange(POWER_PRESETS[index]?.minPowerW);
          most.onChange(POWER_PRESETS[index]?.maxPowerW);
        }}
      />
      <Card>
        <NumberField
          name="minPowerW"
          label="Minimum power"
          hint="The surplus that it takes to start on solar."
          {...IN_KILOWATTS}
        />
        <NumberField
          name="maxPowerW"
          label="Maximum power"
          hint="The charger's or the car's, whichever is lower."
          {...IN_KILOWATTS}
        />
      </Card>
    </Section>
  );
}

function SettingsForm({ charger }: { charger: Charger }): ReactNode {
  const { siteId, site, format } = useSite();
  const navigation = useAppNavigation();
  const schedules = useRemote(schedulesStore, { siteId }).data;
  const hasSchedules = schedules?.some(({ enabled }) => enabled);
  const priorities = priorityChoices({ charger, site, hasSchedules, format });

  async function save(body: ChargerSettings): Promise<void> {
    await updateCharger({ siteId, body });
    if (body.priority === charger.priority) {
      showBanner({ tone: 'good', title: 'Charger settings saved' });
    } else announcePriority(body.priority, hasSchedules);
    navigation.goBack();
  }

  return (
    <Form
      schema={chargerSettingsSchema}
      initialValues={chargerSettingsSchema.parse(charger)}
      refusalFields={{ [chargerErrors.powerRange().code]: 'minPowerW' }}
      onSubmit={save}
    >
      {({ priority }) => (
        <Screen
          title={TITLE}
          canRefresh={false}
          footer={<SubmitButton label="Save" />}
        >
          <PowerFields />
          <Section title="The site">
            <Card>
              <NumberField
                name="gridLimitW"
                label="Grid limit"
                placeholder="No limit"
                hint="The most that the whole site may take from the grid. The car and the battery slow down to stay under it, and then device rules give way."
                isNullable
                {...IN_KILOWATTS}
              />
              <ChoiceField
                name="priority"
                label="Priority"
                options={priorities}
                hint={
                  priorities.find(({ value }) => value === priority)?.detail
                }
              />
            </Card>
          </Section>
        </Screen>
      )}
    </Form>
  );
}

export function ChargerSettingsScreen(): ReactNode {
  const charger = useRemote(chargerStore, { siteId: useSite().siteId }, {});
  if (charger.data) return <SettingsForm charger={charger.data} />;
  return (
    <Screen title={TITLE}>
      <Loaded remote={charger} />
    </Screen>
  );
}
