import type { ReactElement } from 'react';
import { SectionBrowser } from '../../components/library/SectionBrowser';
import type { RouteProps } from '../../stores/router';

export default function ReferenceTableScreen({ route }: RouteProps<'ReferenceTable'>): ReactElement {
  return <SectionBrowser type="reference" category={route.params.category} testID="reference-table-screen" />;
}
