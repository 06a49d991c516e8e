import type { Charger } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Notice } from '../../../components';
import { useAction, useAppNavigation, useNow, useSite } from '../../../hooks';
import { chargerStore } from '../../../store/charger.store';
import { setOptimisationMode } from '../../../store/plan.store';
import { plugInReminder, stopWarning } from '../plan/outlook-words';
import { whyNeverCharging } from '../settings/priority-words';

interface Props {
  charger: Charger;
  /** Undefined until the schedules have loaded. */
  hasSchedules: boolean | undefined;
}

/** What stands between the car and its charge, and what to do about it. */
export function ChargerNotices({
  charger,
  hasSchedules = true,
}: Props): ReactNode {
  const { siteId, site, isOwner, format } = useSite();
  const { navigate } = useAppNavigation();
  const now = useNow();
  const automate = useAction(
    async () => {
      await setOptimisationMode(siteId, 'auto');
      await chargerStore.refresh();
    },
    {
      success: 'Optimisation is automatic',
    },
  );
  const { outlook } = charger.plan;
  const isManual = charger.optimisationMode === 'manual';
  const obstacle = whyNeverCharging({ charger, site, hasSchedules, format });
  return (
    <>
      {charger.state === 'fault' && (
        <Notice
          tone="bad"
          title="The car cannot charge until the fault clears"
          message="Unplug the cable at both ends and plug it in again, then check the charger's fuse. Charging carries on by itself afterwards."
          action={{
            label: 'Contact support',
            onPress: () => navigate('Support'),
          }}
        />
      )}
      {obstacle && (
        <Notice
          tone="warning"
          title="The car will not charge by itself"
          message={obstacle}
        />
      )}
      {outlook && isManual && (
        <Notice
          tone="warning"
          title="The plan is shown, but not run"
          message="Schedules start the car only while optimisation is automatic."
          action={{
            label: 'Switch to automatic',
            onPress: automate.run,
            isPending: automate.isPending,
          }}
        />
      )}
      {outlook && !isManual && charger.hold === 'stop' && (
        <Notice
          tone="warning"
          title="The target is at risk"
          message={stopWarning(outlook, format, now)}
        />
      )}
      {outlook && !isManual && charger.state === 'idle' && (
        <Notice
          icon="ev-plug-type2"
          {...plugInReminder(outlook, format, now)}
        />
      )}
      {outlook && isOwner && !charger.powerConfirmed && (
        <Notice
          icon="tune-variant"
          title="How much can your charger give?"
          message={`Until you say, plans go by ${format.power(charger.maxPowerW)}, or by what the car is seen to take.`}
          action={{
            label: 'Set its power',
            onPress: () => navigate('ChargerSettings'),
          }}
        />
      )}
    </>
  );
}
