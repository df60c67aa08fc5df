import { share } from '../inputs';
import { creates, exempt, ONLY_READS, SETS_A_STATE } from './rows';

export default () => [
  creates('POST /shares', 'owner', {
    body: share('Pain'),
    change: { snapshot: share('Fever').snapshot },
  }),
  ...exempt('Records are merged by their stamps.', 'POST /records/push'),
  ...exempt('A photo has one picture, and the first stands.', 'POST /records/photos/:id'),
  ...exempt(ONLY_READS, 'POST /records/photos/missing'),
  ...exempt(SETS_A_STATE, 'POST /shares/:id/revoke'),
  ...exempt(ONLY_READS, 'POST /shares/withdrawn'),
];
