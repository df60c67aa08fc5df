import type { ImportKind } from '@rare/core/contract/imports';
import { screen } from '../screen';

export const importsScreens = {
  Import: screen<{ kind: ImportKind }>({
    path: 'console/import/:kind',
    access: 'editor',
    load: () => import('../../screens/imports/run'),
  }),
};
