import { listRecipients } from '../forms/addressees.js';
import { BUSINESS_LABELS } from '../forms/business-vocabulary.js';
import {
  chooseNameField,
  isNamePart,
  joinNameParts,
  listNameWords,
  listTitleNames,
} from '../forms/name-choice.js';
import {
  buildAbnField,
  findLabelledNames,
  findParty,
  listAbns,
  preferNamedAbns,
} from '../forms/parties.js';
import { scoreBusinessName, scorePersonName } from '../text/index.js';
import { NAME_LABELS } from './vocabulary.js';

const NAME_PART_KEYS = ['givenName', 'middleName', 'familyName'];
const OTHER_PARTIES = ['employer', 'adviser', 'relative'];
const MIN_NAME_SCORE = 0.7;
const MIN_EVIDENT_NAME_SCORE = 0.9;
const NAME_PREFIX = /^(?:[^:]*: )?(?:(?:the )?trustees? for )?/i;
const SCORES = { entityLabel: 2, label: 1.3 };

// A single word, such as "Partnership", is a label.
function scoreEntityName(text) {
  return !text.includes(' ') || findParty(text) === 'adviser'
    ? 0
    : scoreBusinessName(text);
}

function isLabelledName(text, key) {
  if (NAME_PART_KEYS.includes(key)) {
    return isNamePart(text);
  }
  // The cell under the heading "Business income" can be the schedule's first label.
  if (BUSINESS_LABELS.matchWhole(text)) {
    return false;
  }
  if (key === 'entity') {
    return /\p{L}{2}/u.test(text);
  }
  return (
    /\p{L}{3}/u.test(text) &&
    (scorePersonName(text) > 0 || scoreBusinessName(text) > 0)
  );
}

// Where only the given or the family name has a known label, the full name must add to it.
function extendsNameParts(text, names) {
  const part = names.find(({ key }) => NAME_PART_KEYS.includes(key));
  return (
    !part ||
    (text !== part.text && text.toLowerCase().includes(part.text.toLowerCase()))
  );
}

// In "Trustee  Tan Holdings Pty Ltd", the label says that the name is not the taxpayer's.
function removeOtherParties({ rows }) {
  const isOtherLabel = cell =>
    cell &&
    scoreBusinessName(cell.text) < MIN_NAME_SCORE &&
    OTHER_PARTIES.includes(findParty(cell.text));
  return {
    rows: rows.map(({ cells }) => ({
      cells: cells.filter((_, index) => !isOtherLabel(cells[index - 1])),
    })),
  };
}

function scoreNames(names, key, score) {
  return names
    .filter(name => name.key === key)
    .map(name => ({ ...name, score }));
}

/**
 * Finds the taxpayer's name and the business name. For a company, trust or
 * partnership (`isEntity`) the taxpayer is that entity.
 */
export function findNameFields(pages, { isEntity }) {
  const scoreName = isEntity ? scoreEntityName : scorePersonName;
  const names = findLabelledNames(pages, NAME_LABELS, isLabelledName);
  // A bare "Name" is about whomever the heading above it names.
  const ownNames = names.filter(
    ({ party, label }) =>
      party !== 'relative' &&
      !(OTHER_PARTIES.includes(party) && /^(?:full )?name$/i.test(label)),
  );
  // The title of a later page names a schedule more often than the taxpayer.
  const titleNames = listTitleNames(
    pages.map(removeOtherParties),
    scoreName,
  ).map(name =>
    name.span.pageNumber === pages[0].pageNumber
      ? name
      : { ...name, score: name.score / 2 },
  );
  return {
    taxpayerName: chooseNameField('taxpayerName', [
      ...(isEntity
        ? [
            ...scoreNames(names, 'entity', SCORES.entityLabel),
            ...scoreNames(ownNames, 'entityType', SCORES.label).filter(
              name => name.isSeparated,
            ),
          ]
        : joinNameParts(ownNames)),
      ...scoreNames(ownNames, 'taxpayer', SCORES.label).filter(
        ({ text }) => scoreName(text) > 0,
      ),
      ...scoreNames(ownNames, 'subject', SCORES.label).filter(
        ({ text }) => scoreName(text) >= MIN_EVIDENT_NAME_SCORE,
      ),
      ...listRecipients(pages[0], text => scoreName(text) > 0),
      ...titleNames.filter(
        ({ text }) => isEntity || extendsNameParts(text, ownNames),
      ),
    ]),
    businessName: chooseNameField(
      'businessName',
      scoreNames(names, 'business', SCORES.label),
    ),
  };
}

// A trust's own name and declaration say "trustee", which otherwise heads another party's details.
function isUnderOwnName({ party, labelParty, valueAbove }, names) {
  const getNameKey = text =>
    listNameWords(text.replace(NAME_PREFIX, '')).join(' ');
  return (
    party === 'relative' &&
    labelParty === null &&
    names.some(name => name && getNameKey(name) === getNameKey(valueAbove))
  );
}

/**
 * Finds the taxpayer's own ABN, never that of a payer, a tax agent or a
 * beneficiary. One in `scheduleRows`, or beside one of `names`, is preferred.
 */
export function findAbnField(pages, { names, scheduleRows }) {
  const abns = listAbns(pages);
  const scheduled = abns.filter(
    ({ row, labelParty }) =>
      scheduleRows.includes(row) && !OTHER_PARTIES.includes(labelParty),
  );
  const isOwn = abn =>
    !OTHER_PARTIES.includes(abn.party) || isUnderOwnName(abn, names);
  const candidates = [
    scheduled.filter(isOwn),
    scheduled,
    abns.filter(isOwn),
  ].find(tier => tier.length > 0);
  return buildAbnField('abn', preferNamedAbns(candidates ?? [], names));
}
