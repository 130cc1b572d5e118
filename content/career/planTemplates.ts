import { getPromotionLevelIds } from '@/content/career/ladders';
import { CONSULTANT_TO_SENIOR_CONSULTANT } from '@/content/career/templates/bigFour/consultantToSeniorConsultant';
import { DIRECTOR_TO_PARTNER } from '@/content/career/templates/bigFour/directorToPartner';
import { MANAGER_TO_SENIOR_MANAGER } from '@/content/career/templates/bigFour/managerToSeniorManager';
import { SENIOR_CONSULTANT_TO_MANAGER } from '@/content/career/templates/bigFour/seniorConsultantToManager';
import { SENIOR_MANAGER_TO_DIRECTOR } from '@/content/career/templates/bigFour/seniorManagerToDirector';
import { ASSOCIATE_TO_SENIOR_ASSOCIATE } from '@/content/career/templates/law/associateToSeniorAssociate';
import { COUNSEL_TO_PARTNER } from '@/content/career/templates/law/counselToPartner';
import { PARTNER_TO_EQUITY_PARTNER } from '@/content/career/templates/law/partnerToEquityPartner';
import { SENIOR_ASSOCIATE_TO_COUNSEL } from '@/content/career/templates/law/seniorAssociateToCounsel';
import { SENIOR_ASSOCIATE_TO_PARTNER } from '@/content/career/templates/law/seniorAssociateToPartner';
import { TRAINEE_TO_ASSOCIATE } from '@/content/career/templates/law/traineeToAssociate';
import { ANALYST_TO_CONSULTANT } from '@/content/career/templates/strategy/analystToConsultant';
import { CONSULTANT_TO_MANAGER } from '@/content/career/templates/strategy/consultantToManager';
import { MANAGER_TO_PRINCIPAL } from '@/content/career/templates/strategy/managerToPrincipal';
import { PRINCIPAL_TO_PARTNER } from '@/content/career/templates/strategy/principalToPartner';
import type { PlanStage, PlanTemplate } from '@/domain/career/templateSchemas';

interface Transition {
  from: string;
  to: string;
  template: PlanTemplate;
}

const TRANSITIONS: readonly Transition[] = [
  { from: 'law-trainee', to: 'law-associate', template: TRAINEE_TO_ASSOCIATE },
  { from: 'law-associate', to: 'law-senior-associate', template: ASSOCIATE_TO_SENIOR_ASSOCIATE },
  { from: 'law-senior-associate', to: 'law-counsel', template: SENIOR_ASSOCIATE_TO_COUNSEL },
  { from: 'law-senior-associate', to: 'law-partner', template: SENIOR_ASSOCIATE_TO_PARTNER },
  { from: 'law-counsel', to: 'law-partner', template: COUNSEL_TO_PARTNER },
  { from: 'law-partner', to: 'law-equity-partner', template: PARTNER_TO_EQUITY_PARTNER },
  { from: 'mbb-analyst', to: 'mbb-consultant', template: ANALYST_TO_CONSULTANT },
  { from: 'mbb-consultant', to: 'mbb-manager', template: CONSULTANT_TO_MANAGER },
  { from: 'mbb-manager', to: 'mbb-principal', template: MANAGER_TO_PRINCIPAL },
  { from: 'mbb-principal', to: 'mbb-partner', template: PRINCIPAL_TO_PARTNER },
  {
    from: 'big4-consultant',
    to: 'big4-senior-consultant',
    template: CONSULTANT_TO_SENIOR_CONSULTANT,
  },
  { from: 'big4-senior-consultant', to: 'big4-manager', template: SENIOR_CONSULTANT_TO_MANAGER },
  { from: 'big4-manager', to: 'big4-senior-manager', template: MANAGER_TO_SENIOR_MANAGER },
  { from: 'big4-senior-manager', to: 'big4-director', template: SENIOR_MANAGER_TO_DIRECTOR },
  { from: 'big4-director', to: 'big4-partner', template: DIRECTOR_TO_PARTNER },
  { from: 'other-analyst', to: 'other-consultant', template: ANALYST_TO_CONSULTANT },
  {
    from: 'other-consultant',
    to: 'other-senior-consultant',
    template: CONSULTANT_TO_SENIOR_CONSULTANT,
  },
  { from: 'other-senior-consultant', to: 'other-manager', template: CONSULTANT_TO_MANAGER },
  { from: 'other-manager', to: 'other-principal', template: MANAGER_TO_PRINCIPAL },
  { from: 'other-principal', to: 'other-partner', template: PRINCIPAL_TO_PARTNER },
];

export const PLAN_TEMPLATES: readonly PlanTemplate[] = [
  ...new Set(TRANSITIONS.map(({ template }) => template)),
];

function getTemplate(fromLevelId: string, toLevelId: string): PlanTemplate {
  const transition = TRANSITIONS.find(({ from, to }) => from === fromLevelId && to === toLevelId);
  if (!transition) {
    throw new RangeError(`no plan template from level ${fromLevelId} to level ${toLevelId}`);
  }
  return transition.template;
}

/** One stage for each promotion up to the target. Empty for an invalid level pair. */
export function getPlanStages(currentLevelId: string, targetLevelId: string): PlanStage[] {
  return getPromotionLevelIds(currentLevelId, targetLevelId).map((levelId, index, levelIds) => ({
    levelId,
    template: getTemplate(levelIds[index - 1] ?? currentLevelId, levelId),
  }));
}
