import {
  type ScheduleDraft,
  scheduleDraftSchema,
} from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Form } from '../../../components';
import { useAppNavigation, useRemote, useSite } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/params';
import {
  addSchedule,
  chargerStore,
  updateSchedule,
} from '../../../store/charger.store';
import { announceSaved } from './announce-saved';
import { ScheduleEditor } from './ScheduleEditor';

const COMMUTE = {
  readyBy: '07:00',
  days: [1, 2, 3, 4, 5],
  targetKwh: 20,
  enabled: true,
};

export function ScheduleScreen({ route }: ScreenProps<'Schedule'>): ReactNode {
  const { siteId, site } = useSite();
  const navigation = useAppNavigation();
  const priority = useRemote(chargerStore, { siteId }, {}).data?.priority;
  const saved = route.params?.schedule;
  const initialValues = scheduleDraftSchema.parse(
    saved ?? { ...COMMUTE, mode: site.hasSolar ? 'either' : 'cheap' },
  );

  async function save(body: ScheduleDraft): Promise<void> {
    if (saved) await updateSchedule({ siteId, scheduleId: saved.id, body });
    else await addSchedule({ siteId, body });
    announceSaved('Schedule saved', body, priority);
    navigation.goBack();
  }

  return (
    <Form
      schema={scheduleDraftSchema}
      initialValues={initialValues}
      onSubmit={save}
    >
      {values => (
        <ScheduleEditor values={values} saved={saved} priority={priority} />
      )}
    </Form>
  );
}
