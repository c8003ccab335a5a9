import type { LogKind } from '@porchnote/core/model';

import type { IconName } from '../../ui';

export const LOG_ICONS: Record<LogKind, IconName> = {
  meal: 'silverware-fork-knife',
  sleep: 'sleep',
  toilet: 'toilet',
  medicine: 'pill',
  mood: 'emoticon-outline',
  incident: 'alert-octagon',
};
