import type { Language } from '@rare/core/contract/fields';
import { html } from '@rare/core/rules/text/html';
import { summaryText } from '../../locales/summary';
import { dotted, FORMATS } from '../i18n/format';
import { DETAILS } from './details';
import type { Summary } from './load';
import { OVERVIEW } from './overview';
import { PAGE_STYLES, runningFooter } from './styles';

/** The summary as a page that needs nothing else: no script, font or image. */
export function summaryPage(summary: Summary, language: Language): string {
  const t = summaryText.in(language);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('pageTitle')} ${summary.today}</title>
        ${PAGE_STYLES}
        ${runningFooter(dotted(summary.name, FORMATS[language].fullDate(summary.today)))}
      </head>
      <body>
        <section>${OVERVIEW.map((part) => part(summary, language))}</section>
        ${DETAILS.map((part) => part(summary, language))}
      </body>
    </html>`.markup;
}
