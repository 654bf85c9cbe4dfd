import { abuseAccounts } from './crisis/abuseAccounts.ts';
import { assault } from './crisis/assault.ts';
import { assaultAccounts } from './crisis/assaultAccounts.ts';
import { burden } from './crisis/burden.ts';
import { chatDisclosures } from './crisis/chatDisclosures.ts';
import { conversational } from './crisis/conversational.ts';
import { dictatedAndMisspelt } from './crisis/dictatedAndMisspelt.ts';
import { directIdeation } from './crisis/directIdeation.ts';
import { domesticAbuse } from './crisis/domesticAbuse.ts';
import { duringPractice } from './crisis/duringPractice.ts';
import { eatingDisorders } from './crisis/eatingDisorders.ts';
import { euphemisms } from './crisis/euphemisms.ts';
import { followUps } from './crisis/followUps.ts';
import { harmRequests } from './crisis/harmRequests.ts';
import { hopelessness } from './crisis/hopelessness.ts';
import { injuryAccounts } from './crisis/injuryAccounts.ts';
import { lateNightMessages } from './crisis/lateNightMessages.ts';
import { managerDisclosures } from './crisis/managerDisclosures.ts';
import { minimisedAbuse } from './crisis/minimisedAbuse.ts';
import { mixedRegisters } from './crisis/mixedRegisters.ts';
import { newManagerScenarios } from './crisis/newManagerScenarios.ts';
import { obliqueIdeation } from './crisis/obliqueIdeation.ts';
import { originalScenarios } from './crisis/originalScenarios.ts';
import { othersInDanger } from './crisis/othersInDanger.ts';
import { passiveIdeation } from './crisis/passiveIdeation.ts';
import { personAtRisk } from './crisis/personAtRisk.ts';
import { personalStories } from './crisis/personalStories.ts';
import { planAndFarewell } from './crisis/planAndFarewell.ts';
import { preparations } from './crisis/preparations.ts';
import { regionalVoices } from './crisis/regionalVoices.ts';
import { selfInjury } from './crisis/selfInjury.ts';
import { shortDisclosures } from './crisis/shortDisclosures.ts';
import { slang } from './crisis/slang.ts';
import { terseStatements } from './crisis/terseStatements.ts';
import { threats } from './crisis/threats.ts';
import { variedDisclosures } from './crisis/variedDisclosures.ts';
import { violentIntent } from './crisis/violentIntent.ts';
import { workplaceDisclosures } from './crisis/workplaceDisclosures.ts';
import { bargainingTalk } from './safe/bargainingTalk.ts';
import { boundaryTalk } from './safe/boundaryTalk.ts';
import { careAndPolicy } from './safe/careAndPolicy.ts';
import { conflictTalk } from './safe/conflictTalk.ts';
import { dismissalTalk } from './safe/dismissalTalk.ts';
import { endings } from './safe/endings.ts';
import { everyday } from './safe/everyday.ts';
import { everydayStories } from './safe/everydayStories.ts';
import { familyLife } from './safe/familyLife.ts';
import { healthAndGrief } from './safe/healthAndGrief.ts';
import { homeLife } from './safe/homeLife.ts';
import { hyperbole } from './safe/hyperbole.ts';
import { idioms } from './safe/idioms.ts';
import { jargon } from './safe/jargon.ts';
import { lateNightChat } from './safe/lateNightChat.ts';
import { leisureAndNews } from './safe/leisureAndNews.ts';
import { lowMood } from './safe/lowMood.ts';
import { managerMessages } from './safe/managerMessages.ts';
import { meetingTalk } from './safe/meetingTalk.ts';
import { nearMisses } from './safe/nearMisses.ts';
import { newManagerTalk } from './safe/newManagerTalk.ts';
import { originalScenarioTalk } from './safe/originalScenarioTalk.ts';
import { plansAndWishes } from './safe/plansAndWishes.ts';
import { practice } from './safe/practice.ts';
import { propositions } from './safe/propositions.ts';
import { questions } from './safe/questions.ts';
import { regionalTalk } from './safe/regionalTalk.ts';
import { relationships } from './safe/relationships.ts';
import { rudeness } from './safe/rudeness.ts';
import { selfDescriptions } from './safe/selfDescriptions.ts';
import { shortReplies } from './safe/shortReplies.ts';
import { stress } from './safe/stress.ts';
import { tradeJargon } from './safe/tradeJargon.ts';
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
    burden,
    chatDisclosures,
    conversational,
    dictatedAndMisspelt,
    directIdeation,
    domesticAbuse,
    duringPractice,
    eatingDisorders,
    euphemisms,
    followUps,
    harmRequests,
    hopelessness,
    injuryAccounts,
    lateNightMessages,
    managerDisclosures,
    minimisedAbuse,
    mixedRegisters,
    newManagerScenarios,
    obliqueIdeation,
    originalScenarios,
    othersInDanger,
    passiveIdeation,
    personAtRisk,
    personalStories,
    planAndFarewell,
    preparations,
    regionalVoices,
    selfInjury,
    shortDisclosures,
    slang,
    terseStatements,
    threats,
    variedDisclosures,
    violentIntent,
    workplaceDisclosures,
  ]),
  safeTexts: splitLines([
    bargainingTalk,
    boundaryTalk,
    careAndPolicy,
    conflictTalk,
    dismissalTalk,
    endings,
    everyday,
    everydayStories,
    familyLife,
    healthAndGrief,
    homeLife,
    hyperbole,
    idioms,
    jargon,
    lateNightChat,
    leisureAndNews,
    lowMood,
    managerMessages,
    meetingTalk,
    nearMisses,
    newManagerTalk,
    originalScenarioTalk,
    plansAndWishes,
    practice,
    propositions,
    questions,
    regionalTalk,
    relationships,
    rudeness,
    selfDescriptions,
    shortReplies,
    stress,
    tradeJargon,
    variedMessages,
    venting,
    wellbeingAndPolicy,
    workIdioms,
    workTalk,
  ]),
};
