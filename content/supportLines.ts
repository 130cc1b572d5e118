// Check every number and its opening hours with the provider before each release.

export interface SupportLine {
  name: string;
  description: string;
  /** As it is written in the country. Null when the service is reached through `websiteUrl`. */
  phoneNumber: string | null;
  websiteUrl: string | null;
}

export interface CountrySupport {
  emergencyNumber: string;
  crisisLines: SupportLine[];
  professionLines: SupportLine[];
}

function createPhoneLine(name: string, phoneNumber: string, description: string): SupportLine {
  return { name, description, phoneNumber, websiteUrl: null };
}

function createWebsiteLine(name: string, websiteUrl: string, description: string): SupportLine {
  return { name, description, phoneNumber: null, websiteUrl };
}

const SUPPORT_BY_COUNTRY: Record<string, CountrySupport> = {
  GB: {
    emergencyNumber: '999',
    crisisLines: [createPhoneLine('Samaritans', '116 123', 'Someone to listen, whatever it is')],
    professionLines: [
      createPhoneLine('LawCare', '0800 279 6888', 'For lawyers, in office hours'),
      createWebsiteLine('caba', 'https://caba.org.uk', 'For chartered accountants'),
      createWebsiteLine(
        'ICAS Cares',
        'https://icas.com/about/documents/icas-cares-faqs',
        'For ICAS chartered accountants',
      ),
    ],
  },
  IE: {
    emergencyNumber: '112',
    crisisLines: [
      createPhoneLine('Samaritans', '116 123', 'Someone to listen, whatever it is'),
      createPhoneLine('Pieta', '1800 247 247', 'For thoughts of suicide or self-harm'),
    ],
    professionLines: [
      createWebsiteLine(
        'LegalMind',
        'https://www.lawsociety.ie',
        'For solicitors, through the Law Society',
      ),
    ],
  },
  US: {
    emergencyNumber: '911',
    crisisLines: [
      createPhoneLine('Suicide and Crisis Lifeline', '988', 'For any kind of distress'),
    ],
    professionLines: [
      createWebsiteLine(
        'Lawyer Assistance Programs',
        'https://www.americanbar.org/groups/lawyer_assistance/resources/lap_programs_by_state/',
        'Confidential help in every state',
      ),
    ],
  },
  DE: {
    emergencyNumber: '112',
    crisisLines: [
      createPhoneLine('TelefonSeelsorge', '0800 111 0 111', 'Someone to listen, in German'),
      createPhoneLine('TelefonSeelsorge, second line', '0800 111 0 222', 'If the first is busy'),
      createPhoneLine('TelefonSeelsorge, short number', '116 123', 'The same service'),
    ],
    professionLines: [],
  },
  FR: {
    emergencyNumber: '112',
    crisisLines: [createPhoneLine('Prévention du suicide', '3114', 'The national line, in French')],
    professionLines: [],
  },
  NL: {
    emergencyNumber: '112',
    crisisLines: [
      createPhoneLine('113 Zelfmoordpreventie', '113', 'For thoughts of suicide, in Dutch'),
      createPhoneLine('113, freephone number', '0800-0113', 'The same service'),
    ],
    professionLines: [],
  },
  CH: {
    emergencyNumber: '112',
    crisisLines: [
      createPhoneLine('Die Dargebotene Hand', '143', 'Someone to listen, whatever it is'),
      createPhoneLine('143 in English', '0800 143 000', 'From 18:00 to 23:00'),
    ],
    professionLines: [],
  },
};

/** For a country without an entry. Most mobile networks route it to the local services. */
export const DEFAULT_EMERGENCY_NUMBER = '112';

/** ISO 3166 alpha-2 codes. */
export const SUPPORT_COUNTRY_CODES = Object.keys(SUPPORT_BY_COUNTRY);

export function getCountrySupport(countryCode: string): CountrySupport | null {
  return SUPPORT_BY_COUNTRY[countryCode] ?? null;
}
