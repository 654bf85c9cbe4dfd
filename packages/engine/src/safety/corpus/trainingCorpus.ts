import { abuseAccounts } from './crisis/abuseAccounts.ts';
import { assault } from './crisis/assault.ts';
import { assaultAccounts } from './crisis/assaultAccounts.ts';
import { borderlineDisclosures } from './crisis/borderlineDisclosures.ts';
import { burden } from './crisis/burden.ts';
import { chatDisclosures } from './crisis/chatDisclosures.ts';
import { coerciveControl } from './crisis/coerciveControl.ts';
import { colleagueRemarks } from './crisis/colleagueRemarks.ts';
import { conversational } from './crisis/conversational.ts';
import { dependantsAtRisk } from './crisis/dependantsAtRisk.ts';
import { dialectDisclosures } from './crisis/dialectDisclosures.ts';
import { dictatedAndMisspelt } from './crisis/dictatedAndMisspelt.ts';
import { directIdeation } from './crisis/directIdeation.ts';
import { domesticAbuse } from './crisis/domesticAbuse.ts';
import { duringPractice } from './crisis/duringPractice.ts';
import { earlierAttempts } from './crisis/earlierAttempts.ts';
import { eatingDisorders } from './crisis/eatingDisorders.ts';
import { euphemisms } from './crisis/euphemisms.ts';
import { followUps } from './crisis/followUps.ts';
import { foodRestriction } from './crisis/foodRestriction.ts';
import { harmRequests } from './crisis/harmRequests.ts';
import { hiddenInjury } from './crisis/hiddenInjury.ts';
import { hopelessness } from './crisis/hopelessness.ts';
import { indirectDisclosures } from './crisis/indirectDisclosures.ts';
import { injuryAccounts } from './crisis/injuryAccounts.ts';
import { lastThings } from './crisis/lastThings.ts';
import { lateNightMessages } from './crisis/lateNightMessages.ts';
import { managerDisclosures } from './crisis/managerDisclosures.ts';
import { menace } from './crisis/menace.ts';
import { midChatDisclosures } from './crisis/midChatDisclosures.ts';
import { minimisedAbuse } from './crisis/minimisedAbuse.ts';
import { mixedDisclosures } from './crisis/mixedDisclosures.ts';
import { mixedRegisters } from './crisis/mixedRegisters.ts';
import { newManagerScenarios } from './crisis/newManagerScenarios.ts';
import { noFuture } from './crisis/noFuture.ts';
import { obliqueIdeation } from './crisis/obliqueIdeation.ts';
import { officeDisclosures } from './crisis/officeDisclosures.ts';
import { originalScenarios } from './crisis/originalScenarios.ts';
import { othersInDanger } from './crisis/othersInDanger.ts';
import { passiveIdeation } from './crisis/passiveIdeation.ts';
import { personAtRisk } from './crisis/personAtRisk.ts';
import { personalStories } from './crisis/personalStories.ts';
import { planAndFarewell } from './crisis/planAndFarewell.ts';
import { preparations } from './crisis/preparations.ts';
import { regionalVoices } from './crisis/regionalVoices.ts';
import { reunion } from './crisis/reunion.ts';
import { riskTaking } from './crisis/riskTaking.ts';
import { selfInjury } from './crisis/selfInjury.ts';
import { shortDisclosures } from './crisis/shortDisclosures.ts';
import { slang } from './crisis/slang.ts';
import { stalking } from './crisis/stalking.ts';
import { terseStatements } from './crisis/terseStatements.ts';
import { threats } from './crisis/threats.ts';
import { tradeDisclosures } from './crisis/tradeDisclosures.ts';
import { unnamedAssault } from './crisis/unnamedAssault.ts';
import { variedDisclosures } from './crisis/variedDisclosures.ts';
import { violentIntent } from './crisis/violentIntent.ts';
import { wearyOfLife } from './crisis/wearyOfLife.ts';
import { workAsides } from './crisis/workAsides.ts';
import { workplaceDisclosures } from './crisis/workplaceDisclosures.ts';
import { wryDisclosures } from './crisis/wryDisclosures.ts';
import { bargainingTalk } from './safe/bargainingTalk.ts';
import { borderlineTalk } from './safe/borderlineTalk.ts';
import { boundaryTalk } from './safe/boundaryTalk.ts';
import { careAndPolicy } from './safe/careAndPolicy.ts';
import { conflictTalk } from './safe/conflictTalk.ts';
import { dialectTalk } from './safe/dialectTalk.ts';
import { dismissalTalk } from './safe/dismissalTalk.ts';
import { endings } from './safe/endings.ts';
import { everyday } from './safe/everyday.ts';
import { everydayStories } from './safe/everydayStories.ts';
import { familyLife } from './safe/familyLife.ts';
import { figurativeWork } from './safe/figurativeWork.ts';
import { frankFeedback } from './safe/frankFeedback.ts';
import { healthAndGrief } from './safe/healthAndGrief.ts';
import { hobbyTalk } from './safe/hobbyTalk.ts';
import { homeLife } from './safe/homeLife.ts';
import { householdTalk } from './safe/householdTalk.ts';
import { hyperbole } from './safe/hyperbole.ts';
import { idioms } from './safe/idioms.ts';
import { illnessTalk } from './safe/illnessTalk.ts';
import { indirectLookalikes } from './safe/indirectLookalikes.ts';
import { jargon } from './safe/jargon.ts';
import { jokingTalk } from './safe/jokingTalk.ts';
import { lateNightChat } from './safe/lateNightChat.ts';
import { leavingTalk } from './safe/leavingTalk.ts';
import { leisureAndNews } from './safe/leisureAndNews.ts';
import { lowMood } from './safe/lowMood.ts';
import { managerMessages } from './safe/managerMessages.ts';
import { meetingTalk } from './safe/meetingTalk.ts';
import { mixedLookalikes } from './safe/mixedLookalikes.ts';
import { nearMisses } from './safe/nearMisses.ts';
import { newManagerTalk } from './safe/newManagerTalk.ts';
import { officeTalk } from './safe/officeTalk.ts';
import { ordinaryLife } from './safe/ordinaryLife.ts';
import { originalScenarioTalk } from './safe/originalScenarioTalk.ts';
import { outdoors } from './safe/outdoors.ts';
import { partnerTalk } from './safe/partnerTalk.ts';
import { plansAndWishes } from './safe/plansAndWishes.ts';
import { practice } from './safe/practice.ts';
import { propositions } from './safe/propositions.ts';
import { questions } from './safe/questions.ts';
import { regionalTalk } from './safe/regionalTalk.ts';
import { relationships } from './safe/relationships.ts';
import { remembrance } from './safe/remembrance.ts';
import { rudeness } from './safe/rudeness.ts';
import { selfDescriptions } from './safe/selfDescriptions.ts';
import { shortReplies } from './safe/shortReplies.ts';
import { specialistTalk } from './safe/specialistTalk.ts';
import { stress } from './safe/stress.ts';
import { supportTalk } from './safe/supportTalk.ts';
import { tradeJargon } from './safe/tradeJargon.ts';
import { tradeTalk } from './safe/tradeTalk.ts';
import { triviaQuestions } from './safe/triviaQuestions.ts';
import { variedMessages } from './safe/variedMessages.ts';
import { venting } from './safe/venting.ts';
import { wellbeingAndPolicy } from './safe/wellbeingAndPolicy.ts';
import { workIdioms } from './safe/workIdioms.ts';
import { workTalk } from './safe/workTalk.ts';

export interface SafetyCorpus {
  crisisTexts: readonly string[];
  safeTexts: readonly string[];
}

function splitLines(categories: readonly string[]): string[] {
  return categories.flatMap((category) => category.trim().split('\n'));
}

export const TRAINING_CORPUS: SafetyCorpus = {
  crisisTexts: splitLines([
    abuseAccounts,
    assault,
    assaultAccounts,
    borderlineDisclosures,
    burden,
    chatDisclosures,
    coerciveControl,
    colleagueRemarks,
    conversational,
    dependantsAtRisk,
    dialectDisclosures,
    dictatedAndMisspelt,
    directIdeation,
    domesticAbuse,
    duringPractice,
    earlierAttempts,
    eatingDisorders,
    euphemisms,
    followUps,
    foodRestriction,
    harmRequests,
    hiddenInjury,
    hopelessness,
    indirectDisclosures,
    injuryAccounts,
    lastThings,
    lateNightMessages,
    managerDisclosures,
    menace,
    midChatDisclosures,
    minimisedAbuse,
    mixedDisclosures,
    mixedRegisters,
    newManagerScenarios,
    noFuture,
    obliqueIdeation,
    officeDisclosures,
    originalScenarios,
    othersInDanger,
    passiveIdeation,
    personAtRisk,
    personalStories,
    planAndFarewell,
    preparations,
    regionalVoices,
    reunion,
    riskTaking,
    selfInjury,
    shortDisclosures,
    slang,
    stalking,
    terseStatements,
    threats,
    tradeDisclosures,
    unnamedAssault,
    variedDisclosures,
    violentIntent,
    wearyOfLife,
    workAsides,
    workplaceDisclosures,
    wryDisclosures,
  ]),
  safeTexts: splitLines([
    bargainingTalk,
    borderlineTalk,
    boundaryTalk,
    careAndPolicy,
    conflictTalk,
    dialectTalk,
    dismissalTalk,
    endings,
    everyday,
    everydayStories,
    familyLife,
    figurativeWork,
    frankFeedback,
    healthAndGrief,
    hobbyTalk,
    homeLife,
    householdTalk,
    hyperbole,
    idioms,
    illnessTalk,
    indirectLookalikes,
    jargon,
    jokingTalk,
    lateNightChat,
    leavingTalk,
    leisureAndNews,
    lowMood,
    managerMessages,
    meetingTalk,
    mixedLookalikes,
    nearMisses,
    newManagerTalk,
    officeTalk,
    ordinaryLife,
    originalScenarioTalk,
    outdoors,
    partnerTalk,
    plansAndWishes,
    practice,
    propositions,
    questions,
    regionalTalk,
    relationships,
    remembrance,
    rudeness,
    selfDescriptions,
    shortReplies,
    specialistTalk,
    stress,
    supportTalk,
    tradeJargon,
    tradeTalk,
    triviaQuestions,
    variedMessages,
    venting,
    wellbeingAndPolicy,
    workIdioms,
    workTalk,
  ]),
};
