import {
  type ChargerPriority,
  type ChargeSchedule,
  PLAN_HOURS,
  type ScheduleDraft,
  scheduleDraftSchema,
  type SchedulePreview,
} from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import { HOUR, type Instant } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { useForm } from 'react-final-form';
import {
  Card,
  ChoiceField,
  IconButton,
  Loaded,
  Notice,
  NumberField,
  Screen,
  Section,
  SubmitButton,
  Text,
  TimeField,
  ToggleField,
  WeekdaysField,
} from '../../../components';
import {
  useAction,
  useAppNavigation,
  useNow,
  useRemote,
  useSite,
} from '../../../hooks';
import { useLastData } from '../../../hooks/useLastData';
import { deleteSchedule, previewStore } from '../../../store/charger.store';
import { outlookHeadline } from '../plan/outlook-words';
import { PlanCard } from '../plan/PlanCard';
import {
  explainMode,
  explainTarget,
  MODE_CHOICES,
  scheduleTitle,
} from './schedule-words';

function explainNoPlan(
  { nextDueAt }: SchedulePreview,
  format: Formats,
  now: Instant,
): string {
  return nextDueAt && Date.parse(nextDueAt) > now + PLAN_HOURS * HOUR
    ? `This is first due at ${format.dayTime(nextDueAt, now)}. Its plan is made ${PLAN_HOURS} hours ahead.`
    : 'The car has already taken this much since it was plugged in.';
}

function DeleteButton({ schedule }: { schedule: ChargeSchedule }): ReactNode {
  const { siteId, format } = useSite();
  const navigation = useAppNavigation();
  const form = useForm();
  const remove = useAction(
    async () => {
      await deleteSchedule({ siteId, scheduleId: schedule.id });
      // Or leaving would ask about the edits to what is now gone.
      form.reset();
      navigation.goBack();
    },
    {
      success: 'Schedule deleted',
      confirm: {
        title: 'Delete this schedule?',
        message: `The car will no longer get ${scheduleTitle(schedule, format)}.`,
        confirmLabel: 'Delete',
      },
    },
  );
  return (
    <IconButton
      icon="trash-can-outline"
      label="Delete schedule"
      tone="bad"
      onPress={remove.run}
      isPending={remove.isPending}
    />
  );
}

interface Props {
  values: ScheduleDraft;
  saved: ChargeSchedule | undefined;
  priority: ChargerPriority | undefined;
}

/** A schedule's fields, above the plan that they would give. */
export function ScheduleEditor({ values, saved, priority }: Props): ReactNode {
  const { siteId, site, format } = useSite();
  const now = useNow();
  const draft = scheduleDraftSchema.safeParse(values).data;
  const preview = useLastData(
    useRemote(previewStore, draft ? { siteId, body: draft } : null),
  );
  const outlook = draft && preview.data?.outlook;
  return (
    <Screen
      title={saved ? 'Edit schedule' : 'New schedule'}
      canRefresh={false}
      actions={saved && <DeleteButton schedule={saved} />}
      footer={
        <>
          {outlook && values.enabled && (
            <Text
              variant="label"
              align="center"
              tone={outlook.onTime ? 'text' : 'warning'}
            >
              {outlookHeadline(outlook, format, now)}
            </Text>
          )}
          <SubmitButton label="Save schedule" />
        </>
      }
    >
      <Card>
        <TimeField name="readyBy" label="Ready by" />
        <WeekdaysField
          name="days"
          label="Days"
          hint="With no days, it runs once."
        />
        <NumberField
          name="targetKwh"
          label="Energy"
          unit="kWh"
          hint={explainTarget(draft?.targetKwh, format)}
        />
        <ChoiceField
          name="mode"
          label="Mode"
          options={MODE_CHOICES}
          hint={explainMode(values.mode, site.hasSolar)}
        />
        {saved && <ToggleField name="enabled" label="Use this schedule" />}
      </Card>
      {priority === 'fastest' && values.enabled && (
        <Notice message="Saving moves the priority from Fastest to Solar only, so that the schedule picks the times." />
      )}
      {draft && (
        <Section title="Preview">
          <Loaded remote={preview}>
            {plan =>
              plan.outlook ? (
                <PlanCard plan={plan} />
              ) : (
                <Notice
                  tone="neutral"
                  message={explainNoPlan(plan, format, now)}
                />
              )
            }
          </Loaded>
        </Section>
      )}
    </Screen>
  );
}
