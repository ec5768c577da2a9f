import type { ReactElement } from 'react';
import { SectionBrowser } from '../../components/library/SectionBrowser';
import type { RouteProps } from '../../stores/router';

export default function ArticlesScreen({ route }: RouteProps<'Articles'>): ReactElement {
  return <SectionBrowser type={route.params.kind} testID="articles-screen" />;
}
