const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const MONTH =
  '(?:january|february|march|april|may(?! (?:be|have|not|need|well|want))|june|july|august|september|october|november|december)';
const DAY_NUMBER = '\\d{1,2}(?: (?:st|nd|rd|th))?';
const OFFSET = '(?:(?:a week|(?:a )?fortnight|[2-9] weeks) (?:on |from )?)';
const DAY =
  `(?:(?:the )?${DAY_NUMBER} (?:of )?${MONTH}|${MONTH} (?:the )?${DAY_NUMBER}` +
  `|(?:${OFFSET}|next |every )?${WEEKDAY}(?:s| week)?|${OFFSET}?(?:tomorrow|today)|tonight|this (?:morning|afternoon|evening)` +
  `|(?:every|each) (?:day|morning|afternoon)|the \\d{1,2} (?:st|nd|rd|th)(?: of (?:this|next) month)?)(?: (?:morning|afternoon|evening|lunchtime|night))?`;
const PERIOD =
  '(?:next (?:week|month)|(?<!day |tomorrow )(?:the )?end of (?:the |this |next )?(?:day(?! (?:on )?(?:[a-z]+day|tomorrow))|week|month)|every (?:other )?week' +
  '|in (?:a|one|a couple of|a few|\\d{1,2}) (?:day|week|month|fortnight)s?)';
const HOUR = '(?:(?:2[0-3]|[01]?\\d)[:.][0-5]\\d|1[0-2]|[1-9])';
const TIME = `(?:(?:at |by )?(?:noon|${HOUR} (?:am|pm|oclock))|at ${HOUR}(?! (?:percent|of|out|people|(?!tues|thurs|wednes|works|suits|sounds|thanks|cheers)[a-z]{4,}s\\b)))`;
const DATE_PATTERN = new RegExp(
  `\\b(?:(${DAY})(?: (${TIME}))?|(${TIME})(?: (?:on )?(${DAY}))?|(${PERIOD}))\\b`,
  'g',
);
/** Every date contains one of these. Most clauses do not, and this test is much cheaper. */
const DATE_WORD_PATTERN = /\d|day|week|month|night|noon|morning|evening|tomorrow/;
const PROPER_NOUN_PATTERN = new RegExp(`${WEEKDAY}|${MONTH}`);

const NUMBER_WORDS = ['two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

function formatTime(time: string): string {
  return `at ${time
    .replace(/^(at|by) /, '')
    .replace(/ (?=[ap]m$)/, '')
    .replace('oclock', 'o’clock')}`;
}

/**
 * Returns the most precise date expression in normalised `text` ("Thursday at 2pm"), ignoring those at
 * an offset for which `isAsserted` is false. The result consists only of this grammar's words.
 */
export function findDate(text: string, isAsserted: (textOffset: number) => boolean): string | undefined {
  if (!DATE_WORD_PATTERN.test(text)) return undefined;
  let bestDate: string | undefined;
  for (const match of text.matchAll(DATE_PATTERN)) {
    if (!isAsserted(match.index)) continue;
    const day = (match[1] ?? match[4] ?? match[5])
      ?.replace(PROPER_NOUN_PATTERN, (name) => name.charAt(0).toUpperCase() + name.slice(1))
      .replace(/(?<=\d) (?=(st|nd|rd|th)\b)/, '')
      .replace(/^(?:the )?end of (?:the )?(?=day|week|month)/, 'the end of the ')
      .replace(/(?<=[a-z]day)s/, '')
      .replace(/\b[2-9](?= (?:day|week|month))/, (digit) => NUMBER_WORDS[Number(digit) - 2] ?? digit)
      .replace(/^end/, 'the end');
    const time = match[2] ?? match[3];
    const date = [day, time && formatTime(time)].filter(Boolean).join(' ');
    if (date.length > (bestDate?.length ?? 0)) bestDate = date;
  }
  return bestDate;
}

/** Turns a `findDate` result into an adverbial: "on Thursday", "at the end of the month", "tomorrow". */
export function addDatePreposition(date: string): string {
  if (date.startsWith('the end')) return `at ${date}`;
  return /^([A-Z\d]|the )/.test(date) ? `on ${date}` : date;
}

/** Turns a `findDate` result into a noun phrase: "2pm", "Thursday at noon". */
export function removeDatePreposition(date: string): string {
  return date.replace(/^at /, '');
}

/** Returns `laterDate`, with the day of `earlierDate` where it gives only a time: "Thursday. At 3pm." */
export function mergeDates(earlierDate: string | undefined, laterDate: string): string {
  const day = earlierDate?.replace(/(^| )at .*/, '');
  return day && laterDate.startsWith('at ') ? `${day} ${laterDate}` : laterDate;
}
