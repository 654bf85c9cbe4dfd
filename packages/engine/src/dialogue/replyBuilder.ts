import type { Emotion } from '@coach/domain/reply';
import { addDatePreposition, removeDatePreposition } from '../analysis/dateSlot.ts';
import { combineHashes } from '../learning/featureHash.ts';
import { DATE_SLOT_PATTERN, type Line, type Move } from '../persona/compilePersona.ts';
import { isSatisfied, type ExchangeFlag, type FlagSet } from '../persona/condition.ts';
import { createFlagSet, type Dialogue } from './dialogue.ts';
import { hasFlag, setFlags, type DialogueState } from './dialogueState.ts';

export interface LineQuery {
  /** The value of the `again` flag: the user has said this before. */
  isRepeated?: boolean;
  /** The value of the `{date}` slot. */
  date?: string | undefined;
  accepts?: (line: Line) => boolean;
}

/** A line together with its text after slot substitution. */
export interface RenderedLine {
  line: Line;
  text: string;
}

/** Selects unused lines for one reply, and records in the state what the reply did. */
export class ReplyBuilder {
  readonly flagSet: FlagSet;
  /** The move that this reply makes. */
  move: Move | undefined;
  /** The words with which the reply makes its move. */
  moveText: string | undefined;
  wordCount = 0;
  private readonly texts: string[] = [];
  private emotion: Emotion | undefined;

  constructor(
    readonly dialogue: Dialogue,
    readonly state: DialogueState,
    exchangeFlags: ReadonlySet<ExchangeFlag>,
  ) {
    this.flagSet = createFlagSet(state, exchangeFlags);
    state.replyFlags = [];
    state.pendingMoveId = null;
  }

  /** Returns a number in [0, 1) that is fixed by the seed and `hash`. */
  getTieBreaker(hash: number): number {
    return combineHashes(combineHashes(this.dialogue.seed, hash), hash) / 2 ** 30;
  }

  /** Returns the most specific eligible line of `lines` that the conversation has not used. */
  findLine(lines: readonly Line[], query: LineQuery = {}): RenderedLine | undefined {
    const flagSet: FlagSet = query.isRepeated
      ? { has: (flag) => flag === 'again' || this.flagSet.has(flag) }
      : this.flagSet;
    const getDate = (intentId = ''): string | undefined =>
      intentId ? this.state.dates[intentId] : query.date;
    let bestLine: Line | undefined;
    let bestRank = -1;
    for (const line of lines) {
      const rank = line.condition.specificity + line.dateSlots.length + this.getTieBreaker(line.id);
      if (rank <= bestRank || this.state.usedLineIds.includes(line.id) || query.accepts?.(line) === false)
        continue;
      if (isSatisfied(line.condition, flagSet) && line.dateSlots.every((intentId) => getDate(intentId)))
        [bestLine, bestRank] = [line, rank];
    }
    if (!bestLine) return undefined;

    const text = bestLine.text.replace(
      DATE_SLOT_PATTERN,
      (_slot, slotName: string, intentId: string | undefined, offset: number, source: string) => {
        const date = (slotName === 'onDate' ? addDatePreposition : removeDatePreposition)(
          getDate(intentId) ?? '',
        );
        return /(^|[.!?\]] )$/.test(source.slice(0, offset))
          ? date.charAt(0).toUpperCase() + date.slice(1)
          : date;
      },
    );
    return { line: bestLine, text };
  }

  addLine({ line, text }: RenderedLine): void {
    this.texts.push(text);
    this.wordCount += line.wordCount;
    this.emotion ??= line.emotion;
    this.state.usedLineIds.push(line.id);
    const askedMove = this.dialogue.persona.moves.get(line.asks ?? '');
    if (askedMove) this.recordMove(askedMove, text);
  }

  /** Adds a line of `lines`, and returns whether one was available. */
  addEligibleLine(lines: readonly Line[], query?: LineQuery): boolean {
    const renderedLine = this.findLine(lines, query);
    if (renderedLine) this.addLine(renderedLine);
    return renderedLine !== undefined;
  }

  /** Adds a line of `move`, and returns whether one was available. */
  addMove(move: Move | undefined): boolean {
    const renderedLine = move && this.findLine(move.lines);
    if (!renderedLine) return false;
    this.addLine(renderedLine);
    this.recordMove(move, renderedLine.text);
    return true;
  }

  recordCue(): void {
    this.state.cueCount++;
    this.state.replyFlags.push('afterCue');
  }

  /** Stores the reply's emotion in the state and returns its text. */
  buildText(): string {
    this.state.emotion = this.emotion ?? this.state.emotion;
    return this.texts.join(' ');
  }

  private recordMove(move: Move, text: string): void {
    const { state } = this;
    const isFirstPlay = !hasFlag(state, `played:${move.id}`);
    [this.move, this.moveText] = [move, text];
    state.pendingMoveId = state.lastMoveId = move.id;
    state.replyFlags.push(`after:${move.id}`);
    setFlags(state, `played:${move.id}`);
    if (move.kind === 'cue') this.recordCue();
    if (move.kind === 'pushback') state.replyFlags.push('afterPushback');
    if (move.kind === 'pushback' && isFirstPlay) state.pushbackCount++;
  }
}
