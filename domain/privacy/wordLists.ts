// Entries are token keys: lower case, without accents, spaces or punctuation.

function parseWordList(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Legal forms and similar endings that people omit when they mention a company. */
export const COMPANY_SUFFIXES = parseWordList(`
  ltd limited plc publiclimitedcompany llp limitedliabilitypartnership lp lllp llc pllc pc ulc
  limitedliabilitycompany inc incorporated corp corporation co company companies cie cia cic dac
  pty pte pvt privatelimited na gmbh ggmbh mbh ag kg kgaa ohg gbr ug eg ev se partg partgmbb mbb
  sa sas sasu sarl sca scs scsp snc sprl sicav spa srl sl slu sau sab sadecv sabdecv lda ltda
  bv nv cv vof ab publ as asa aps oy oyj hf ehf spzoo spk sro doo kft zrt nyrt ooo jsc pjsc
  kk gk sdn bhd berhad tbk fze fzco wll group gruppe groupe holding holdings com pbc ek
  aktiengesellschaft kommanditgesellschaft societeanonyme sociedadanonima aktiebolag proprietary
`);

/** Legal forms that precede the name, as in "AB Volvo". */
export const LEADING_LEGAL_FORMS = parseWordList(`
  ab oy pt uab sia sarl ooo oao pao zao jsc ojsc pjsc llc ооо оао пао зао ао тов
`);

/** Legal forms that are written without a space, before or after the name. */
export const UNSPACED_LEGAL_FORM_PATTERN =
  /股份有限公司|有限责任公司|有限公司|株式会社|有限会社|合同会社|주식회사/g;

/** Endings that are omitted only together with their conjunction, as in "& Sons". */
export const CONJOINED_SUFFIXES = parseWordList(`
  son sons sohn sohne soehne fils partner partners associates associes
`);

export const CONJUNCTIONS = parseWordList('and und et');

export const FUNCTION_WORDS = parseWordList(`
  a i am an and as at be by do go he if in is it me my no of on or so the to up us we
`);

export const PERSONAL_TITLES = parseWordList(`
  mr mrs ms miss mx dr prof professor sir dame herr frau kc qc jr sr esq phd llm mba
`);

/** First names, surnames and name particles that are also everyday words. */
export const AMBIGUOUS_PERSONAL_NAMES = parseWordList(`
  will may mark bill grant sue rob pat art drew chase frank grace hope faith joy dawn rose max guy
  ray rich page miles march long short young white black brown green grey gray best good little
  small strong sharp swift wise price cash bond banks law case fine day week weeks summer winter
  early park parks hall house hill field ward wood stone north south east west cook cross hunt read
  rush love power low lead head close french english partner senior managing manager director
  van von der den de del di du da la le ten
`);

export const CAPITALIZED_COMMON_WORDS = parseWordList(`
  monday tuesday wednesday thursday friday saturday sunday january february march april may june
  july august september october november december ai ceo cfo coo cto gc hr it nda spa ok pqe uk us
  eu q1 q2 q3 q4
`);
