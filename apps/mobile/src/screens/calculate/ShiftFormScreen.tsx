import { SHIFTS } from '@jobsite/shared/types';
import type { ReactElement } from 'react';
import { NoRecord, ScreenFrame } from '../../components/base';
import { ShiftEditor } from '../../components/timesheet/ShiftEditor';
import { useRecord } from '../../hooks/useRecords';
import { useText } from '../../hooks/useText';
import type { RouteProps } from '../../stores/router';

export default function ShiftFormScreen({ route }: RouteProps<'ShiftForm'>): ReactElement {
  // A browser's address without parameters gives none at all.
  const id = route.params?.id;
  const t = useText();
  const shift = useRecord(SHIFTS, id);

  if (shift || id === undefined) return <ShiftEditor key={id} shift={shift ?? null} />;
  return (
    <ScreenFrame title={t('timesheet.edit')} testID="shift-form-screen">
      <NoRecord record={shift} />
    </ScreenFrame>
  );
}
