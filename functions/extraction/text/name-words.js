function buildWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}

export const TITLES = buildWordSet('mr mrs ms miss mx dr prof master sir');

export const NAME_PARTICLES = buildWordSet(
  'al bin binti da de del della den der di dos du el la le ten ter van von',
);

/** Common given names in Australia. They raise a score; none is required. */
export const GIVEN_NAMES = buildWordSet(`
  aaron abbey abdul abigail adam aditya adrian ahmed aidan aiden aimee aisha
  ajay akira alan alana albert alejandro alex alexander alexandra alexis ali
  alice alicia alison allan allison alyssa amanda amber amelia amir amira amit
  amy ana ananya andre andrea andrew angela angelo angus anh anil anita anjali
  ann anna anne annette annie anthony antonio archie arjun arthur ashleigh
  ashley audrey ava barbara barry beatrice belinda ben benjamin bernadette
  bernard beth bethany beverley bianca bill blake bonnie brad bradley brandon
  brenda brendan brent brett brian brianna bridget brittany brodie bronwyn
  brooke bruce bryan caitlin caleb callum cameron camille cara carl carla carlos
  carly carmel carmen carol caroline carolyn casey cassandra catherine cecilia
  charles charlie charlotte chelsea chen cheryl chloe chris christian christina
  christine christopher cindy claire clara clare clinton cody colin colleen
  connor cooper corey courtney craig daisy dale damian damien daniel danielle
  danny daria darren darryl david dean deborah debra declan deepak denise dennis
  derek diana diane dianne diego dimitri divya dominic donna dorothy douglas
  duncan dylan edward eileen elaine eleanor elena eleni eli elias elijah elise
  eliza elizabeth ella ellen ellie eloise emily emma eric erin esther ethan eva
  evan evelyn fatima felicity felix fernando finn fiona frances francesca
  francis frank freya gabriel gabrielle gail gareth gary gavin gemma geoffrey
  george georgia georgina gerard gillian gina giovanni giuseppe glenn gloria
  gordon grace graham grant greg gregory gurpreet hamish hamza hana hannah
  harpreet harriet harrison harry hassan hayden hayley hazel heather heidi helen
  henry hiroshi hoang holly hong hugh hugo hui hussein ian ibrahim imogen imran
  indira ingrid irene iris isaac isabel isabella isabelle isla ivan ivy jacinta
  jack jackson jacob jacqueline jade jai jake james jamie jane janelle janet
  janice jarrod jasmine jason javier jay jayden jean jeffrey jenna jennifer
  jenny jeremy jesse jessica jia jill jin jing joan joanna joanne jodie joel
  johanna john jonathan jordan jose joseph josephine josh joshua joy joyce juan
  judith judy julia julian julie jun justin karen karina karl kate katherine
  kathryn katie katrina kayla keira keith kelly kenji kenneth kerrie kerry kevin
  khalid kieran kim kimberley kiran kirsten kirsty kristy kurt kyle kylie
  lachlan lakshmi lan lance lara laura lauren lawrence layla leah leanne lee
  leigh leila leo leon leonie lewis liam lily linda ling linh lisa logan
  lorraine louise luca lucas lucia lucy luis luke lydia lynette lynne madeleine
  madison maggie malcolm manpreet marco marcus maree margaret maria mariam marie
  marilyn marina mario marion mark martin mary mason matilda matthew maureen max
  maya meera megan mei melanie melinda melissa meredith mia michael michele
  michelle miguel ming minh miranda miriam mitchell mohamed mohammed molly
  monica monique muhammad murray mustafa nadia nadine nancy naomi narelle
  natalie natasha nathan neha neil neville nicholas nick nicole nigel nikhil
  nikita nina noah noel nora norman oliver olivia omar oscar owen paige pamela
  paolo patricia patrick paul paula pauline pedro penelope penny peter philip
  phillip phoebe pooja priya quang rachael rachel rafael rahul raj rajesh ramesh
  ravi raymond rebecca reece renee rhys ricardo richard riley rita robert
  roberto robin robyn rodney roger rohan rohit ronald rory rosa rose rosemary
  ross rowan roy ruby russell ruth ryan sabrina sally sam samantha samuel
  sandeep sandra sanjay sara sarah sasha scott sean sebastian seth shane shannon
  sharon shaun shelley shirley sienna simon simone simran siobhan sione skye
  sofia sonia sophia sophie stacey stanley stefan stella stephanie stephen steve
  steven stuart sue sunil suresh susan suzanne sylvia tahlia tamara tanya tara
  tariq taylor teresa terry tess tessa thanh theo theresa thi thomas thuy
  tiffany tim timothy tina toby todd tom toni tony tracey tracy travis trent
  trevor tristan troy tuan tyler valerie vanessa veronica vicki victoria vijay
  vincent violet virginia vivian wade walter warren wayne wei wendy william
  xavier xin yan yasmin ying yolanda yuki yvonne zac zachary zainab zara zoe
`);

/** Words that mark the name of an organisation. */
export const BUSINESS_WORDS = buildWordSet(`
  academy accountants accounting advisers advisory agency airlines associates
  association australia australian authority automotive bakery bank banking
  beauty brewery builders building butchery cafe care carpentry catering centre
  childcare civil cleaning clinic club co college communications company
  construction constructions consultants consulting contracting contractors corp
  corporation council couriers dairy dental department design digital
  distribution earthmoving education electrical energy engineering enterprises
  entertainment fabrication farms finance financial fitness foods foundation
  freight global government grocers group haulage health healthcare holdings
  homes hospital hospitality hotel hotels industries institute insurance
  international investments joinery kindergarten labs landscaping lawyers
  learning legal logistics maintenance management manufacturing marketing meats
  media medical mining motel motors mutual national nominees operations orchards
  packaging partners partnership pastoral pharmacy physiotherapy plumbing
  products projects properties realty recruitment repairs resort resources
  restaurant retail roofing salon school security service services society
  software solutions staffing stores studio supermarkets supplies systems
  technologies technology trading transport trust tyres union university
  ventures veterinary wholesale wines workforce works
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
