import type { ReactElement } from 'react';
import { useText } from '../../hooks/useText';
import { StateMark } from '../base';

const MARKS = {
  unsaved: { accent: 'amber', icon: 'alert' },
  draft: { accent: 'blue', icon: 'pencil' },
  final: { accent: 'green', icon: 'check-circle' },
} as const;

export function ReportStatusTag({ status }: { status: keyof typeof MARKS }): ReactElement {
  const t = useText();
  return <StateMark text={t(`report.${status}`)} testID="report-status-text" {...MARKS[status]} />;
}
