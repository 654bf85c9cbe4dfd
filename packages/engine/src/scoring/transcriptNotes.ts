import type { TranscriptNote } from '@coach/domain/scorecard';
import type { DialogueEvent } from '../dialogue/applyReading.ts';
import type { Replay } from './replayConversation.ts';

type NoteContent = Omit<TranscriptNote, 'exchangeIndex'>;

/** Marks where the user said it, held, gave way, listened or missed a cue. */
export function listTranscriptNotes({ dialogue, exchanges }: Replay): TranscriptNote[] {
  const { characterName: name, coaching } = dialogue.persona.script;
  const notesByEvent: Partial<Record<DialogueEvent, NoteContent>> = {
    coreMessage: { kind: 'stated', label: 'You said the main thing' },
    heldPushback: { kind: 'held', label: 'You held' },
    retraction: { kind: 'held', label: 'You took it back' },
    concession: { kind: 'gaveWay', label: 'You gave way' },
    failure: { kind: 'gaveWay', label: coaching.failureLabel },
    hostility: { kind: 'hostile', label: 'This got personal' },
    repair: { kind: 'listened', label: 'You made amends' },
    answeredCue: { kind: 'listened', label: 'You picked up a cue' },
    disclosure: { kind: 'listened', label: `This got ${name} to open up` },
  };
  const missedCue: NoteContent = { kind: 'missedCue', label: `${name} had just hinted at something more` };

  return exchanges.flatMap(({ index, events, reading }) => {
    const notes = [...events].flatMap((event) =>
      event === 'answeredCue' && events.has('disclosure') ? [] : (notesByEvent[event] ?? []),
    );
    if (reading.flags.has('afterCue') && !events.has('answeredCue')) notes.push(missedCue);
    return notes.map((note) => ({ exchangeIndex: index, ...note }));
  });
}
