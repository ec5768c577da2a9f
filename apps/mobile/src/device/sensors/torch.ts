import type { Torch } from '@jobsite/shared/ports';
import { JobsiteTorch } from '../../../modules/jobsite-torch';

export const torch: Torch = {
  countStrengths: async () => JobsiteTorch?.countStrengths() ?? 0,

  async shine(strength) {
    if (!JobsiteTorch) return 'unsupported';
    await JobsiteTorch.shine(strength);
    return null;
  },

  watch(onSwitched) {
    const subscription = JobsiteTorch?.addListener('onSwitched', ({ lit }) => onSwitched(lit));
    return () => subscription?.remove();
  },
};
