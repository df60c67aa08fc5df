// The words for every feature's codes, as one download. `lib/i18n/problems.ts` loads them.
import './accounts';
import './associations';
import './community';
import './desks';
import './measurements';
import './records';
import './surveys';
