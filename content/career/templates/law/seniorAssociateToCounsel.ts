import { LAW_SKILLS } from '@/content/career/skills/lawSkills';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const SENIOR_ASSOCIATE_TO_COUNSEL: PlanTemplate = {
  skills: [
    { skill: LAW_SKILLS.specialism, typical: 3, required: 5 },
    { skill: LAW_SKILLS.legalAnalysis, typical: 4, required: 5 },
    { skill: LAW_SKILLS.matterManagement, typical: 3, required: 5 },
    { skill: LAW_SKILLS.marketProfile, typical: 2, required: 3 },
    { skill: LAW_SKILLS.supervision, typical: 3, required: 4 },
    { skill: LAW_SKILLS.partnerSupport, typical: 3, required: 4 },
    { skill: LAW_SKILLS.practiceStrategy, typical: 1, required: 3 },
  ],
  networkStrategy: [
    'Ask two counsel how their roles were justified, and whether the title has led to partnership at your firm.',
    'Meet one partner from a neighbouring practice each month, and tell them which questions to send you.',
    'Work with the know-how and marketing teams, who choose the authors and speakers on your subject.',
    'Join one professional committee or working group in your field, and attend every meeting.',
  ],
  milestones: [
    {
      id: 'law-choose-specialism',
      title: 'Choose a specialism the firm needs',
      completionCriterion:
        'Your practice head agrees with a one-sentence description of your specialism.',
      steps: [
        {
          text: 'This week, sort your last three years of matters by subject, and mark where demand is growing and no partner is the obvious expert.',
          minutes: 40,
          deepWork: true,
          rationale:
            'Counsel roles are created for expertise that the firm would otherwise have to hire.',
          skill: LAW_SKILLS.specialism.name,
          smaller: {
            text: 'Write down the three questions that colleagues most often bring to you.',
            minutes: 10,
          },
          embedded: {
            text: 'After {task}, note whether anyone else in the firm could have done it as well.',
            minutes: 5,
          },
        },
        {
          text: 'At your next one-to-one, ask your practice head which work the group turns away or refers to other firms.',
          minutes: 20,
          deepWork: false,
          rationale:
            'Work that leaves the firm is the simplest evidence that a specialism will pay.',
          skill: LAW_SKILLS.practiceStrategy.name,
          smaller: {
            text: 'Ask one partner by email what they last had to refer to another firm.',
            minutes: 5,
          },
          embedded: {
            text: 'While discussing {task}, ask the partner which expertise the team is short of.',
            minutes: 5,
          },
        },
        {
          text: 'This week, rewrite your website profile around one specialism and three matters, and send it to marketing.',
          minutes: 25,
          deepWork: false,
          rationale:
            'Pitch teams choose specialists from a few lines of profile, often without asking anyone.',
          skill: LAW_SKILLS.specialism.name,
          smaller: {
            text: 'Write one sentence that says what you do, and for which clients.',
            minutes: 10,
          },
          embedded: {
            text: 'When {task} is done, write an anonymous one-line credential for it.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-lead-complex-matters',
      title: 'Lead complex matters without supervision',
      completionCriterion: 'You have led two complex matters in which the partner only signed off.',
      steps: [
        {
          text: 'When the next difficult matter in your field arrives, ask the partner to name you as its lead in the engagement letter.',
          minutes: 15,
          deepWork: false,
          rationale:
            "The case for counsel is that you free a partner's time. A named role puts that on record.",
          skill: LAW_SKILLS.matterManagement.name,
          smaller: {
            text: 'Tell your practice head which kind of matter you want to lead next.',
            minutes: 5,
          },
          embedded: {
            text: 'When you report on {task}, propose which decisions you will take alone from now on.',
            minutes: 5,
          },
        },
        {
          text: 'This week, write a firm opinion on the hardest open point in your main matter, and ask the partner to let you present it to the client.',
          minutes: 60,
          deepWork: true,
          rationale:
            'Counsel are trusted to give a view where the law is unclear, and to stand behind it.',
          skill: LAW_SKILLS.legalAnalysis.name,
          smaller: {
            text: 'Write your conclusion on the hardest open point, and the best argument against it.',
            minutes: 10,
          },
          embedded: {
            text: 'In {task}, replace one hedged passage with a clear recommendation.',
            minutes: 10,
          },
        },
        {
          text: 'At the next team meeting, give an associate a whole workstream, and agree a weekly review with them.',
          minutes: 25,
          deepWork: false,
          rationale:
            'A specialist who cannot delegate limits how much of that work the firm can sell.',
          skill: LAW_SKILLS.supervision.name,
          smaller: {
            text: 'Choose the associate whom you will train in your field, and ask whether they are interested.',
            minutes: 10,
          },
          embedded: {
            text: 'Have an associate attempt the first part of {task}, and review it together.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'law-publish-and-teach',
      title: 'Publish and teach your subject',
      completionCriterion:
        'You have published two pieces and given one client session on your specialism.',
      steps: [
        {
          text: 'Within two days of the next ruling or rule change in your field, draft a 400-word client note on what to do about it.',
          minutes: 60,
          deepWork: true,
          rationale: 'The first useful note gets forwarded. The tenth thorough one does not.',
          skill: LAW_SKILLS.marketProfile.name,
          smaller: {
            text: 'Write the headline and three practical points for a client note.',
            minutes: 10,
          },
          embedded: {
            text: 'Save the general lesson from {task}, without client details, as the outline of an article.',
            minutes: 10,
          },
        },
        {
          text: "This week, offer a relationship partner a 30-minute training session for their client's legal team.",
          minutes: 15,
          deepWork: false,
          rationale:
            'Partners need reasons to contact clients, and at a session you meet ten people who may need you.',
          skill: LAW_SKILLS.marketProfile.name,
          smaller: {
            text: 'Send one relationship partner a title for a client training session.',
            minutes: 5,
          },
          embedded: {
            text: "When you deliver {task}, ask whether the client's wider team would like a briefing on the subject.",
            minutes: 5,
          },
        },
        {
          text: 'This month, send the editor of a journal that your clients read a three-line proposal for an article.',
          minutes: 20,
          deepWork: false,
          rationale: 'Recognition from outside is evidence that a committee can check for itself.',
          skill: LAW_SKILLS.marketProfile.name,
          smaller: {
            text: 'Ask one client contact which publications they actually read.',
            minutes: 5,
          },
          embedded: {
            text: 'While researching {task}, note one question that nobody has written about.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-internal-referrals',
      title: 'Get referrals from other teams',
      completionCriterion: 'Three partners outside your team have brought you into their matters.',
      steps: [
        {
          text: 'This week, ask the head of a neighbouring practice for ten minutes at their team meeting on when to call you.',
          minutes: 15,
          deepWork: false,
          rationale: 'Partners outside your team will be asked whether the firm needs this role.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Name the two teams whose matters most often touch your field, and message a contact in one.',
            minutes: 5,
          },
          embedded: {
            text: 'If {task} involves another team, tell their partner what else you can help with.',
            minutes: 5,
          },
        },
        {
          text: 'This month, write a one-page list of warning signs in your field, and send it to the senior associates in two other teams.',
          minutes: 40,
          deepWork: true,
          rationale: 'Senior associates spot the issues and choose which specialist to ring.',
          skill: LAW_SKILLS.specialism.name,
          smaller: {
            text: 'Write down three signs that a matter needs your specialism.',
            minutes: 10,
          },
          embedded: {
            text: 'Note the point in {task} that a non-specialist would have missed.',
            minutes: 5,
          },
        },
        {
          text: "On Friday, list this year's referrals from other teams with their fees, and thank each referring partner with the outcome.",
          minutes: 20,
          deepWork: false,
          rationale:
            'The billing system credits referred fees to others, so only your own record will show them.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Tell the last partner who referred a question to you how it turned out.',
            minutes: 5,
          },
          embedded: {
            text: 'When you record time for {task}, note who sent the work to you.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-counsel-case',
      title: 'Make the case for the role',
      completionCriterion:
        'Your practice head has submitted a case that shows why the firm needs you as counsel.',
      steps: [
        {
          text: "Before the budget round, ask finance for your hours, recovery rate and supervised fees over three years, and work out the gain at a counsel's rate.",
          minutes: 30,
          deepWork: false,
          rationale:
            'The committee approves a role before it approves a person, and the role has to pay.',
          skill: LAW_SKILLS.practiceStrategy.name,
          smaller: {
            text: 'Email finance for your last three years of hours and recovery rates.',
            minutes: 5,
          },
          embedded: {
            text: 'After {task}, estimate how many partner hours you saved on it.',
            minutes: 5,
          },
        },
        {
          text: 'Two months before nominations, draft two pages for your practice head: the demand, the fees, and what the firm would lose without you.',
          minutes: 60,
          deepWork: true,
          rationale: 'Long service is not a business need. Client demand that depends on you is.',
          skill: LAW_SKILLS.practiceStrategy.name,
          smaller: {
            text: 'Finish this sentence in three ways: without me, the firm could not advise on this.',
            minutes: 10,
          },
          embedded: {
            text: 'Add {task} to your case if it shows work that only you could have led.',
            minutes: 5,
          },
        },
        {
          text: 'At your next one-to-one, ask your practice head to nominate you this round, and whether partnership stays open afterwards.',
          minutes: 20,
          deepWork: false,
          rationale:
            'At some firms counsel is a step and at others a destination. Settle which before you accept.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Ask your practice head for a meeting about the counsel round.',
            minutes: 5,
          },
          embedded: {
            text: 'After you discuss {task}, ask the partner who might doubt the need for another counsel.',
            minutes: 5,
          },
        },
      ],
    },
  ],
};
