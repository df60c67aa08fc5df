import type { Language } from '@rare/core/contract/fields';
import { describeImportProblem, type ImportProblem } from '@rare/core/contract/import-problems';
import { rowsDone, type ImportReport } from '@rare/core/contract/imports';
import { useState, type ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { importsText } from '../../../locales/imports';
import { Banner } from '../../common/basics/Banner';
import { Button } from '../../common/basics/Button';
import { Card, Meter, Stat } from '../../common/basics/Card';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';

/** In pairs, so that a narrow screen breaks them two and two. */
const COUNTS = [
  ['added', 'changed'],
  ['unchanged', 'refused'],
] as const;

/** The card already names the file, unless there were several. */
function describe(problem: ImportProblem, report: ImportReport, language: Language): string {
  const file = report.fileNames.length > 1 ? problem.file : undefined;
  return describeImportProblem({ ...problem, file }, language);
}

function Refusals({ report }: { report: ImportReport }): ReactElement {
  const t = useText(importsText);
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const unlisted = report.counts.refused - report.refusals.length;
  return (
    <Column gap="xs">
      <Button
        small
        kind="plain"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={t('showRefused')}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open &&
        report.refusals.map((refusal, index) => (
          <Text key={index} variant="caption" selectable>
            {describe(refusal, report, language)}
          </Text>
        ))}
      {open && unlisted > 0 && (
        <Text variant="caption">{t('moreRefused', { count: unlisted })}</Text>
      )}
    </Column>
  );
}

/** An import's progress while it runs, and then what it did. */
export function ReportCard({ report }: { report: ImportReport }): ReactElement {
  const t = useText(importsText);
  const formats = useFormats();
  const language = useLanguage();
  const { status, counts, failure, dryRun } = report;
  const done = rowsDone(counts);
  const total = formats.number(report.total);
  const progress = t('progress', { done: formats.number(done), total });
  return (
    <Card>
      <Column gap="none">
        <Text bold aria-live="polite">
          {t(status === 'done' && dryRun ? 'dryRunDone' : status)}
        </Text>
        <Text variant="caption">
          {dotted(report.fileNames.join(', '), formats.dayAndTime(report.startedAt))}
        </Text>
      </Column>
      {status === 'checking' && <Text variant="caption">{t('rowsChecked', { total })}</Text>}
      {status === 'applying' && (
        <Column gap="xs">
          <Meter share={done / report.total} label={progress} />
          <Text variant="caption">{progress}</Text>
        </Column>
      )}
      {failure && <Banner kind="danger" message={describe(failure, report, language)} />}
      {failure && (dryRun || done === 0) && <Text variant="caption">{t('nothingChanged')}</Text>}
      {status === 'interrupted' && <Banner kind="warning" message={t('interruptedBody')} />}
      {done > 0 && (
        <Inline wrap align="stretch">
          {COUNTS.map((pair) => (
            <Inline key={pair[0]} wrap align="stretch" style={{ flexGrow: 1, flexBasis: 220 }}>
              {pair.map((name) => (
                <Stat key={name} value={formats.number(counts[name])} label={t(name)} />
              ))}
            </Inline>
          ))}
        </Inline>
      )}
      {report.refusals.length > 0 && <Refusals report={report} />}
    </Card>
  );
}
