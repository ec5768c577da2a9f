import type { ArSession } from '@jobsite/shared/ports';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { JobsiteArView } from '../../../modules/jobsite-ar';

/** ARKit and ARCore draw the camera picture and the overlay themselves. */
export function CameraSurface({ children }: { session: ArSession; children: ReactNode }): ReactElement {
  return (
    <>
      {JobsiteArView && <JobsiteArView style={StyleSheet.absoluteFill} />}
      {children}
    </>
  );
}
