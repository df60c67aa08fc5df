import { defineErrors } from '@rare/core/contract/errors';

export const storageErrors = defineErrors({
  records_elsewhere: [0, 'Another tab has the records open.'],
  records_insecure: [0, 'A browser stores records only on HTTPS or localhost.'],
  records_unavailable: [0, 'The records database could not be opened.'],
  records_not_saved: [0, 'The records database refused a write.'],
  records_too_new: [0, 'A newer version of the app wrote the records database.'],
});
