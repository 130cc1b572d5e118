import {
  createTerm,
  NUMBER,
  SUBJECT_MATTER,
  THIRD_PERSON_STATE,
  TITLE_MARKER,
  type TopicCues,
} from './topicCues';

const DEPLETED = createTerm(`
  shattered wiped spent fried wrecked beat cooked toast broken empty dead numb flat depleted
  destroyed zonked pooped shell zombie wreck husk`);
const INTENSIFIER = createTerm(`
  im am feel feeling felt completely totally absolutely utterly pretty`);
const DEPLETING_VERB = createTerm(`
  flattened killed killing kills destroyed wrecked broke crushed floored finished emptied gutted
  shattered fried ruined rattled battered hammered depleted deflated flattens destroys wrecks breaks
  crushes floors empties depletes exhausts destroying wrecking`);
const RESERVE = createTerm(`
  energy life soul patience strength stuffing joy will battery batteries wind`);

export const DRAIN_CUES: TopicCues = {
  phrases: [
    // Naming the drain.
    createTerm(`
      drain drains drained draining exhausted exhausting exhaustion knackered knackering tiring
      gruelling grueling frazzled sapped sapping saps wearying weary stressful overwhelmed
      demoralising demoralizing demoralised demoralized frustrating frustrated infuriating
      maddening exasperating excruciating harrowing slog ordeal`),
    'worst|hardest|toughest|bad|low|lowest bit|part|thing|moment|point',
    'soul destroying|crushing|sucking',
    'mind numbing|numbingly',
    // The state that it left.
    `${INTENSIFIER} ${DEPLETED}`,
    'im|am|was|feel|felt ... a shell|zombie|wreck|husk|dishrag',
    `left|leaves me ... ${DEPLETED}|shaking|tired|reeling|raw|fuming|tears|headache|nothing`,
    'burnt|burned|worn|wrung|wiped|stressed|tapped|hollowed out',
    'worn|ground|beaten down|thin',
    'dragged|dragging myself',
    'aged ... years',
    'my battery|batteries ... flat|empty|gone',
    'nothing in the battery',
    'dead on my feet',
    'running|ran on empty|fumes',
    'nothing left',
    'in the tank',
    'ran|run|running out of steam|energy|patience|gas',
    'no|zero energy',
    'hit a|the wall',
    'end of my tether|rope',
    'my wits end',
    'brain|brains|head ... mush|fried|melted|pounding|splitting|spinning|hurts|throbbing|soup|porridge|dead|scrambled',
    'hit|run ... by a bus|truck|train|lorry',
    'could barely|hardly speak|think|stand|move|talk|see|string|function',
    'couldnt ... think|see straight',
    'wanted|want to scream|cry',
    'through the wringer|mill',
    `${INTENSIFIER} done in`,
    'nothing in me',
    'had it up to here',
    'ive|id had enough',
    'lost|losing the will',
    'head in my hands',
    'tired|weary of',
    'wet rag|dishcloth',
    'im|am|feel|feeling ... tired|stressed|frayed|bushed',
    'cant|couldnt face|take another|any|much',
    // What it did to the speaker.
    `${DEPLETING_VERB} me`,
    'wiped|wipes|wore|wears|wearing|worn|tired|tires|wrung|hollows|hollowed me|you|us ... out|down',
    'stressed|stresses|stressing|burned|burnt|burning|took|knocked me out',
    'ground|grinds|grinding|got|gets|getting|dragged|dragging|brought|weighed me|you down',
    'took|takes|taken|taking ... out of me|you',
    'took|takes|taken everything|all i|ive',
    'took|takes|taking ... toll',
    `sucked|sucks|sucking|ate|eats|zapped|zaps|killed|used|burned|knocked|bled|cost ... ${RESERVE}`,
    'ground|grinds|grinding|wore|wears|wearing|sapped|eating|crushing|breaking me',
    'me|myself into the ground',
    'took|takes ... my|of energy|patience|strength',
    'every ounce|drop|shred',
    'energy sink|suck|vampire|killer',
    'will to live',
    'fried|melted|scrambled|broke|numbed my brain|head|mind|spirit',
    'did|doing|does my head in',
    'did|done me in',
    'drove|driving|drives me ... mad|crazy|nuts|insane|wall|bend|spare',
    'sucked|bled|squeezed me dry',
    'really|just got to me',
    'knocked me for six',
    'knocked me sideways|flat',
    'ran|run me ragged',
    'tearing|pulling my hair',
    'gave|given me ... headache|migraine',
    'on my nerves',
    'on my last nerve|legs',
    'like pulling|herding|wading|banging',
    'banging my head',
    'death by powerpoint|email|meeting|meetings|a',
    'sick of|to',
    'fed up',
    'last|final straw',
    `came|walked|come out|off|away ... ${DEPLETED}|tired|shaking`,
    'shouted|yelled|screamed|shouting|yelling|screaming|snapped at me',
    'being|getting|got shouted|yelled|screamed|chewed|grilled|berated',
    'ate|swallowed|wasted ... my|the ... day|afternoon|morning',
    'eats|ate|eating me alive',
    'gets|getting to me',
    'sucks|sucked|eats|ate|eating up ... day|time|afternoon|morning',
    'firefighting|micromanaged|micromanaging|drudgery',
    'putting out fires',
    'constant|endless|nonstop interruptions|pings|changes|rewrites',
    'round|around in circles',
    'pulled in ... direction|directions',
  ],
  ambiguousPhrases: [
    createTerm(`
      brutal awful horrible horrendous hell hellish nightmare grim relentless endless painful
      tedious pointless torture miserable dreadful killer grind tired stressed taxing punishing
      heated hostile tense fraught interminable thankless unbearable`),
    'was|were ... heavy|hard|tough|rough|intense',
  ],
  contextPhrases: [
    createTerm(`
      call calls meeting meetings email emails afternoon today commute drive review client partner
      hearing workshop negotiation arguing argument chasing admin timesheets politics after`),
    `${NUMBER} hour|hours of|on|in|with`,
    'all day',
    'conversation|session|interview|interviews|telling|dealing|listening|afterwards',
  ],
  maxContextDistance: 6,
  exclusions: [
    'drain|drains|drained|draining ... reservoir|pond|lake|pool|marsh|land|field|tank|radiator',
    'drain|drains|drained|draining ... account|accounts|fund|funds|cash|reserves|trust|pasta|water',
    'battery|phone|laptop|account|accounts|fund|funds|pool|pond ... drained|draining|drains',
    'blocked|storm|brain|cash|sink|shower|kitchen|clogged drain|drains',
    'down the drain',
    'drain|drains ... blocked|clogged|pipe|pipes|cover|cleaner',
    'exhausted|exhausting|exhaustion ... remedies|options|appeals|avenues|rights|budget|limit|limits',
    'remedies|options|appeals|budget|funds|policy|cover|retainer|stock|limit ... exhausted',
    `exhaustion|drain ${SUBJECT_MATTER}`,
    `${TITLE_MARKER} ... drain|drained|exhausted|burnt|burned`,
    'contract|lease ... frustrated',
    'frustrated contract|contracts',
    'flat out|fee|rate',
    'debt|equity|shareholders|savings|margin|profit|profits|gains ... wiped out',
    'nothing left to do|file|sign|review',
    'tomorrow|tomorrows ... brutal|awful|horrible|horrendous|hell|nightmare|grim|relentless|killer',
    'awful|horrible|dreadful night|nights|sleep',
    `${THIRD_PERSON_STATE} exhausted|drained|knackered|tired|stressed|frustrated|overwhelmed`,
    'looked|looks|seemed|seems|sounded|sounds exhausted|drained|knackered|tired|stressed',
  ],
};
