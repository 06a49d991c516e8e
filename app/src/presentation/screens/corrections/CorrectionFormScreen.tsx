import type { NewCorrection } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  Card,
  ChoiceField,
  FigureRow,
  Form,
  Loaded,
  NumberField,
  Screen,
  Section,
  showBanner,
  SubmitButton,
  Text,
  TextField,
} from '../../components';
import { useNow, useSite } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';
import { createCorrection } from '../../store/corrections.store';
import {
  correctionFormSchema,
  correctionOf,
  type CorrectionValues,
  firstValues,
  stretchOf,
} from './correction-values';
import { energyOrUnknown, EVERYTHING } from './correction-words';
import { StretchFields } from './StretchFields';
import { type RecordedReading, useRecorded } from './useRecorded';

const KINDS = [
  { value: 'value', label: 'Correct it' },
  { value: 'unknown', label: 'Mark as unknown' },
];

function ChangeFields({
  values,
  readings,
}: {
  values: CorrectionValues;
  readings: RecordedReading[];
}): ReactNode {
  const { format } = useSite();
  const options = readings.map(({ value, label, wh }) => ({
    value,
    label: wh === null ? label : `${label} · now ${format.energy(wh)}`,
  }));
  return (
    <Card>
      <ChoiceField
        name="kind"
        label="What to do"
        as="segmented"
        options={KINDS}
      />
      {values.kind === 'value' ? (
        <>
          <ChoiceField name="target" label="Reading" options={options} />
          <NumberField
            name="wh"
            label="Correct total"
            unit="kWh"
            scale={1000}
            hint="It is spread evenly over this time."
          />
        </>
      ) : (
        <ChoiceField
          name="unknownTarget"
          label="Reading"
          hint="It will show as a gap, and count in no total, cost or comparison."
          options={[{ value: 'all', label: EVERYTHING }, ...options]}
        />
      )}
      <TextField
        name="note"
        label="Note (optional)"
        placeholder="What went wrong?"
      />
    </Card>
  );
}

function CorrectionFields({
  values,
  isGiven,
}: {
  values: CorrectionValues;
  isGiven: boolean;
}): ReactNode {
  const { site, format } = useSite();
  const stretch = stretchOf(values, site.timezone);
  const { remote, readings } = useRecorded(stretch);
  return (
    <>
      <StretchFields stretch={stretch} isGiven={isGiven} />
      <ChangeFields values={values} readings={readings} />
      {stretch.start < stretch.end && (
        <Section title="Recorded now">
          <Card>
            <Loaded remote={remote}>
              {() =>
                readings.map(({ value, wh, ...row }) => (
                  <FigureRow
                    key={value}
                    {...row}
                    value={energyOrUnknown(wh, format)}
                  />
                ))
              }
            </Loaded>
            <Text variant="detail" tone="muted">
              Consumption follows from the flows. The original is kept, so you
              can undo a correction.
            </Text>
          </Card>
        </Section>
      )}
    </>
  );
}

export function CorrectionFormScreen({
  route,
  navigation,
}: ScreenProps<'CorrectionForm'>): ReactNode {
  const { site, siteId } = useSite();
  const given = route.params ?? {};
  const now = useNow();

  async function save(body: NewCorrection): Promise<void> {
    await createCorrection({ siteId, body });
    showBanner({ tone: 'good', title: 'Correction saved' });
    navigation.goBack();
  }

  return (
    <Form
      schema={correctionFormSchema}
      initialValues={firstValues(given, now, site.timezone)}
      prepare={values => correctionOf(values, site.timezone)}
      onSubmit={save}
    >
      {values => (
        <Screen
          title="Correct a reading"
          canRefresh={false}
          footer={<SubmitButton label="Save correction" />}
        >
          <CorrectionFields values={values} isGiven={Boolean(given.start)} />
        </Screen>
      )}
    </Form>
  );
}
