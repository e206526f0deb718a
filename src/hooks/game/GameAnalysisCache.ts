import { type AnalysisInputs, analyzeRecording, type GameAnalysis } from '@/logic/analysis/analyzeRecording';
import type { Recording } from '@/logic/recording/recording';
import { yieldToEventLoop } from '@/storage/yieldToEventLoop';

const MAX_ENTRY_COUNT = 6;

export interface AnalyzedGame {
  analysis: GameAnalysis;
  recording: Recording;
}

export interface AnalysisRequest extends AnalysisInputs {
  sessionId: string;
  /** The result of `getAnalysisInputKey` for the other fields. */
  inputKey: string;
}

interface Entry {
  inputKey: string;
  promise: Promise<AnalyzedGame>;
  game?: AnalyzedGame;
}

/** Holds the latest analysis of the most recently requested sessions. A failure is not cached. */
export class GameAnalysisCache {
  /** Least recently used first. */
  private readonly entriesById = new Map<string, Entry>();

  constructor(private readonly loadRecording: (sessionId: string) => Promise<Recording>) {}

  getGame(sessionId: string, inputKey: string): AnalyzedGame | undefined {
    return this.findEntry(sessionId, inputKey)?.game;
  }

  loadGame(request: AnalysisRequest): Promise<AnalyzedGame> {
    const { entriesById } = this;
    const entry = this.findEntry(request.sessionId, request.inputKey) ?? this.createEntry(request);
    entriesById.delete(request.sessionId);
    entriesById.set(request.sessionId, entry);
    if (entriesById.size > MAX_ENTRY_COUNT) entriesById.delete([...entriesById.keys()][0]);
    return entry.promise;
  }

  private findEntry(sessionId: string, inputKey: string): Entry | undefined {
    const entry = this.entriesById.get(sessionId);
    return entry?.inputKey === inputKey ? entry : undefined;
  }

  private createEntry(request: AnalysisRequest): Entry {
    const entry: Entry = { inputKey: request.inputKey, promise: this.analyzeGame(request) };
    entry.promise.then(
      (game) => (entry.game = game),
      () => this.entriesById.get(request.sessionId) === entry && this.entriesById.delete(request.sessionId),
    );
    return entry;
  }

  /** The first render, the decoding, the analysis and the render of its result each get their own task. */
  private async analyzeGame(request: AnalysisRequest): Promise<AnalyzedGame> {
    await yieldToEventLoop();
    const recording = await this.loadRecording(request.sessionId);
    await yieldToEventLoop();
    const analysis = analyzeRecording(recording, request);
    await yieldToEventLoop();
    return { analysis, recording };
  }
}
