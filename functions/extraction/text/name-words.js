function buildWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}

export const TITLES = buildWordSet('mr mrs ms miss mx dr prof master sir');

export const NAME_PARTICLES = buildWordSet(
  'al bin binti da de del della den der di dos du el la le ten ter van von',
);

/** Common given names in Australia. They raise a score; none is required. */
export const GIVEN_NAMES = buildWordSet(`
  aaron abdul adam adrian ahmed aisha alan alex alexander alexandra ali alice
  alicia alison amanda amber amelia amit amy ana andrea andrew angela angus ann
  anna anne anthony arjun ashleigh ashley ava barbara belinda ben benjamin
  bianca blake bradley brendan brett brian brooke bruce caitlin callum cameron
  carlos carly carol caroline catherine charles charlie charlotte cheryl chloe
  chris christine christopher claire colin connor courtney craig damien daniel
  danielle darren david dean deborah debra dennis diane dominic donna douglas
  dylan edward elena eliza elizabeth ella ellen emily emma eric erin ethan eva
  fatima fiona frank gary gavin gemma geoffrey george georgia glenn grace graham
  grant greg gregory hamish hannah harrison harry hayden hayley heather helen
  henry holly hugh ian isaac isabella isla jack jackson jacob jacqueline jade
  jake james jamie jane janet jasmine jason jeffrey jennifer jenny jeremy jesse
  jessica joanne joel john jonathan jordan jose joseph joshua judith julia
  julian julie justin karen kate katherine kathryn katie keith kelly kenneth
  kerry kevin kim kylie lachlan laura lauren leah leanne leo liam lily linda
  linh lisa louise lucas lucy luke madison marcus margaret maria marie mark
  martin mary matilda matthew max maya megan mei melanie melissa mia michael
  michelle minh mitchell mohamed mohammed monica muhammad naomi natalie natasha
  nathan neil nicholas nicole noah oliver olivia omar oscar owen patricia
  patrick paul peter philip phillip priya rachel rahul raj raymond rebecca renee
  rhys richard riley robert robyn rodney ross ruby russell ruth ryan sally sam
  samantha samuel sandra sara sarah scott sean shane shannon sharon shaun simon
  simone sofia sophia sophie stacey stephanie stephen steven stuart susan
  suzanne tanya tara thomas timothy tina todd tom tony tracey travis trevor troy
  tyler vanessa victoria vincent warren wayne wei wendy william xavier zachary
  zoe
`);

/** Words that mark the name of an organisation. */
export const BUSINESS_WORDS = buildWordSet(`
  accountants accounting advisers advisory agency airlines associates
  association australia australian authority automotive bakery bank banking
  builders building cafe care carpentry catering centre childcare civil cleaning
  clinic club co college communications company construction constructions
  consultants consulting contracting contractors corp corporation council
  couriers dental department design digital distribution education electrical
  energy engineering enterprises entertainment farms finance financial foods
  foundation freight global government group health healthcare holdings homes
  hospital hospitality hotel hotels industries institute insurance international
  investments labs landscaping lawyers legal logistics maintenance management
  manufacturing marketing media medical mining motors mutual national nominees
  operations packaging partners partnership pharmacy plumbing products projects
  properties realty recruitment resources restaurant retail school security
  service services society software solutions staffing stores studio
  supermarkets supplies systems technologies technology trading transport trust
  union university ventures wholesale works
`);

/** Words of labels, headings and job titles, which no person's name has. */
export const DOCUMENT_WORDS = buildWordSet(`
  abn access account accounts accrued acn activity address administrator advice
  adviser allowance allowances amount analyst annual appendix assessment
  assistant attachment available award balance balances base basis bonus branch
  bsb business by card casual classic classification client closing code
  commission concern confidential confirmation consultant contact contribution
  contributions coordinator copy credit credits current customer date dear debit
  debits deduction deductions deposit deposits description detail details
  director document earnings email employee employer employment end ending
  engineer enquiries entitlements estimate everyday expenses faithfully for form
  fortnightly frequency from full fund grade gross hello hi history holder
  hourly hours human id important income individual information interest is item
  job leave letter level location lodgment loss manager message method monthly
  name net no note notes notice number of office officer offset online opening
  operator ordinary other our overtime page paid part pay payable payee payer
  payg payment payments payroll payslip period permanent personal phone position
  private profit rate re reference regards remittance remuneration report return
  salary saver savings schedule section senior sincerely slip start statement
  status summary super superannuation supervisor tax taxable taxation taxpayer
  technician tfn this time title to total totals transaction transactions type
  units value verification wages weekly welcome withdrawals withheld worksheet
  year your yours ytd
`);

export const STREET_TYPES = buildWordSet(`
  av ave avenue blvd boulevard cct circuit cl close court cres crescent ct dr
  drive esplanade grove highway hwy lane parade pde pl place rd rise road square
  st street tce terrace way
`);
