import { ReportEditor } from '@jobsite/shared/reports';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { newId } from '../device/ids';
import { runtime } from '../stores/runtime';

/** The editor of the report that the screen was opened with: undefined while it loads, null if there is none. */
export function useReportEditor(id: string | undefined): ReportEditor | null | undefined {
  const navigation = useNavigation();
  const { key } = useRoute();
  const [opening] = useState(() => ReportEditor.open(runtime(), id, newId()).catch(() => null));
  const [editor, setEditor] = useState<ReportEditor | null>();

  useEffect(() => void opening.then(setEditor), [opening]);

  useEffect(
    () => () => {
      // Leaving has been agreed to by now. A screen that crashed is unmounted too, but keeps its route and its work.
      const left = !navigation.getState()?.routes.some((route) => route.key === key);
      if (left) void editor?.discard();
    },
    [editor, navigation, key],
  );

  return editor;
}
