import type { CsvFormats, FormatDetection, FormatQuestion } from '../../domain/csv/detect-formats';
import {
  DECIMAL_MARKS,
  parseAmountCell,
  type DecimalMark,
} from '../../domain/csv/parse-amount-cell';
import { DATE_ORDERS, parseDateText, type DateOrder } from '../../domain/csv/parse-date-cell';
import { fromEpochDay } from '../../domain/epoch-time';
import type { Locale } from '../../domain/locale';
import { formatAmountInput } from '../../formatting/format-amount';
import { formatDate } from '../../formatting/format-date';
import type { Dialog, DialogAction, Dialogs } from '../../platform/dialogs';

/** Returns the formats with the owner's answer to each question, or null on cancel. */
export async function askFormatQuestions(
  { formats, questions }: FormatDetection,
  dialogs: Dialogs,
  locale: Locale,
): Promise<CsvFormats | null> {
  const answers = { ...formats, decimalMarksByColumn: { ...formats.decimalMarksByColumn } };
  for (const question of questions) {
    if (question.kind === 'date-order') {
      const dateOrder = await askDateOrder(question, dialogs, locale);
      if (!dateOrder) return null;
      answers.dateOrder = dateOrder;
    } else {
      const decimalMark = await askDecimalMark(question, dialogs, locale);
      if (!decimalMark) return null;
      answers.decimalMarksByColumn[question.columnIndex] = decimalMark;
    }
  }
  return answers;
}

function askDateOrder(
  { message, example }: FormatQuestion,
  dialogs: Dialogs,
  locale: Locale,
): Promise<DateOrder | null> {
  function formatLabel(dateOrder: DateOrder): string {
    const name = dateOrder === 'dmy' ? 'Day first' : 'Month first';
    const date = example && parseDateText(example, dateOrder);
    return date ? `${name}: ${formatDate(fromEpochDay(date.epochDay), locale)}` : name;
  }
  return askChoice(dialogs, { title: 'How are dates written?', message }, DATE_ORDERS, formatLabel);
}

function askDecimalMark(
  { message, example }: FormatQuestion,
  dialogs: Dialogs,
  { languageTag }: Locale,
): Promise<DecimalMark | null> {
  function formatLabel(decimalMark: DecimalMark): string {
    const name = decimalMark === '.' ? 'Decimal point' : 'Decimal comma';
    const amount = example && parseAmountCell(example, decimalMark);
    return amount ? `${name}: ${formatAmountInput(amount.cents, languageTag)}` : name;
  }
  return askChoice(
    dialogs,
    { title: 'How are amounts written?', message },
    DECIMAL_MARKS,
    formatLabel,
  );
}

async function askChoice<Value>(
  dialogs: Dialogs,
  texts: Pick<Dialog, 'title' | 'message'>,
  [firstValue, secondValue]: readonly [Value, Value],
  formatLabel: (value: Value) => string,
): Promise<Value | null> {
  const actions: [DialogAction, DialogAction] = [
    { label: formatLabel(firstValue), isDestructive: false },
    { label: formatLabel(secondValue), isDestructive: false },
  ];
  const action = await dialogs.showDialog({ ...texts, cancelLabel: 'Cancel', actions });
  if (!action) return null;
  return action === actions[0] ? firstValue : secondValue;
}
