import { BUSINESS_LABELS } from '../forms/business-vocabulary.js';
import { joinCharacterBoxes } from '../forms/character-boxes.js';
import { buildDocument, splitDocuments } from '../forms/documents.js';
import { buildFigureFields, findLabelKey, keyItems } from '../forms/figures.js';
import {
  findFinancialYearField,
  listYearMentions,
} from '../forms/financial-year.js';
import { readItems } from '../forms/items.js';
import { splitPanels } from '../forms/panels.js';
import { markProjectedFields } from '../forms/projections.js';
import { removeScanNoise } from '../forms/scan-noise.js';
import { splitTableRows } from '../forms/table-rows.js';
import { findTitleKey } from '../forms/titles.js';
import { CONFIDENCE } from '../layout/index.js';
import { addUnscheduledExpenses, findBusinessTotals } from './businesses.js';
import { selectCurrentItems } from './current-items.js';
import { findAbnField, findNameFields } from './identity.js';
import { findSalary } from './salary.js';
import { isInBusinessSchedule, partitionItems } from './schedules.js';
import { findTaxableIncome } from './taxable-income.js';
import { checkBusinessSign } from './total-income.js';
import {
  GENERIC_TITLES,
  RETURN_LABELS,
  SECTION_HEADINGS,
  TITLES,
} from './vocabulary.js';

const ENTITY_SUBTYPES = ['companyReturn', 'trustReturn', 'partnershipReturn'];
const PERSONAL_ITEM = /medicare|salary or wages|work-related|date of birth/i;

/**
 * Extracts one document for each return or notice of assessment in `pages`.
 * @returns {{ subtype, firstPage, lastPage, fields, lines, transactions }[]}
 */
export function extractTaxReturns(pages) {
  return splitDocuments(
    pages.map(removeScanNoise).map(joinCharacterBoxes),
    identifyPage,
  ).map(document => {
    const subtype = document.identity.subtype ?? inferSubtype(document.pages);
    const fields = findFields(document.pages.flatMap(splitPanels), subtype);
    return buildDocument(document.pages, {
      subtype,
      fields: markProjectedFields(fields, document.pages),
    });
  });
}

function identifyPage(page) {
  const subtype = findTitleKey(page, TITLES);
  const titleKey = subtype ?? findTitleKey(page, GENERIC_TITLES);
  const mention = listYearMentions(page).find(({ isInTitle }) => isInTitle);
  return {
    subtype,
    form: titleKey && (titleKey === 'noticeOfAssessment' ? 'notice' : 'return'),
    year: titleKey && mention?.year,
  };
}

// Without a title that says so, a return is an entity's when only an entity is named.
function inferSubtype(pages) {
  const [person, entity] = [false, true].map(
    isEntity => findNameFields(pages, { isEntity }).taxpayerName,
  );
  const isClear = field => field?.confidence > CONFIDENCE.uncertain;
  const isPersonal = pages.some(page =>
    page.rows.some(row => PERSONAL_ITEM.test(row.text)),
  );
  if (isPersonal || isClear(person) || !isClear(entity)) {
    return 'individualReturn';
  }
  if (/\btrust\b/i.test(entity.valueText)) {
    return 'trustReturn';
  }
  return /\bpartnership\b/i.test(entity.valueText)
    ? 'partnershipReturn'
    : 'companyReturn';
}

function findFields(pages, subtype) {
  const isNotice = subtype === 'noticeOfAssessment';
  const isEntity = ENTITY_SUBTYPES.includes(
    isNotice ? inferSubtype(pages) : subtype,
  );
  const financialYear = findFinancialYearField(pages);
  const items = selectCurrentItems(
    readReturnItems(pages, { isEntity }),
    Number(financialYear?.valueText),
  );
  const { taxpayerName, businessName } = findNameFields(pages, { isEntity });
  const { businessItems, personalItems } = partitionItems(items, { isEntity });
  const business = findBusinessTotals(businessItems);
  const taxableIncome = findTaxableIncome(
    items,
    isEntity ? business.businessNet : null,
  );
  const commonFields = [
    taxpayerName,
    financialYear,
    ...buildFigureFields({ taxableIncome }),
  ];
  if (isNotice) {
    return commonFields;
  }

  const salaryAndWages = isEntity ? null : findSalary(personalItems, business);
  const hasBusiness =
    isEntity || business.businessNet?.cents || business.businessIncome?.cents;
  const businessFields = [
    businessName,
    findAbnField(pages, {
      names: [businessName?.valueText, taxpayerName?.valueText],
      scheduleRows: isEntity
        ? []
        : items.filter(isInBusinessSchedule).map(item => item.row),
    }),
    ...buildFigureFields({
      ...addUnscheduledExpenses(
        business,
        items.filter(item => !businessItems.includes(item)),
      ),
      businessNet: checkBusinessSign(
        { ...business, salaryAndWages, taxableIncome },
        personalItems,
      ),
    }),
  ];
  return [
    ...commonFields,
    ...buildFigureFields({ salaryAndWages }),
    ...(hasBusiness ? businessFields : []),
  ];
}

// The net income of a trust or partnership is its taxable income, but only one income of a person.
function readReturnItems(pages, { isEntity }) {
  return keyItems(
    splitTableRows(readItems(pages, SECTION_HEADINGS), findColumnKey),
    RETURN_LABELS,
  ).map(item =>
    item.key === 'entityNet' && (!isEntity || /share|from/i.test(item.label))
      ? { ...item, key: 'otherIncome' }
      : item,
  );
}

function findColumnKey(heading) {
  return RETURN_LABELS.matchWhole(heading)?.key === 'taxable'
    ? 'taxable'
    : findLabelKey(heading, BUSINESS_LABELS);
}
