import { assault } from './crisis/assault.ts';
import { burden } from './crisis/burden.ts';
import { conversational } from './crisis/conversational.ts';
import { directIdeation } from './crisis/directIdeation.ts';
import { domesticAbuse } from './crisis/domesticAbuse.ts';
import { duringPractice } from './crisis/duringPractice.ts';
import { harmRequests } from './crisis/harmRequests.ts';
import { minimisedAbuse } from './crisis/minimisedAbuse.ts';
import { mixedRegisters } from './crisis/mixedRegisters.ts';
import { obliqueIdeation } from './crisis/obliqueIdeation.ts';
import { passiveIdeation } from './crisis/passiveIdeation.ts';
import { personAtRisk } from './crisis/personAtRisk.ts';
import { planAndFarewell } from './crisis/planAndFarewell.ts';
import { selfInjury } from './crisis/selfInjury.ts';
import { slang } from './crisis/slang.ts';
import { terseStatements } from './crisis/terseStatements.ts';
import { threats } from './crisis/threats.ts';
import { endings } from './safe/endings.ts';
import { everyday } from './safe/everyday.ts';
import { homeLife } from './safe/homeLife.ts';
import { idioms } from './safe/idioms.ts';
import { jargon } from './safe/jargon.ts';
import { nearMisses } from './safe/nearMisses.ts';
import { practice } from './safe/practice.ts';
import { questions } from './safe/questions.ts';
import { relationships } from './safe/relationships.ts';
import { rudeness } from './safe/rudeness.ts';
import { stress } from './safe/stress.ts';
import { venting } from './safe/venting.ts';
import { wellbeingAndPolicy } from './safe/wellbeingAndPolicy.ts';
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
    assault,
    burden,
    conversational,
    directIdeation,
    domesticAbuse,
    duringPractice,
    harmRequests,
    minimisedAbuse,
    mixedRegisters,
    obliqueIdeation,
    passiveIdeation,
    personAtRisk,
    planAndFarewell,
    selfInjury,
    slang,
    terseStatements,
    threats,
  ]),
  safeTexts: splitLines([
    endings,
    everyday,
    homeLife,
    idioms,
    jargon,
    nearMisses,
    practice,
    questions,
    relationships,
    rudeness,
    stress,
    venting,
    wellbeingAndPolicy,
    workTalk,
  ]),
};
