import type { Command } from 'commander';
import type { Context } from '../context';

/** What a command may touch. It runs in its own process or inside a running server alike. */
export interface Terminal {
  context(): Promise<Context>;
  print(line: string): void;
  /** Makes a path absolute, from the folder in which the operator typed it. */
  resolve(file: string): string;
}

export type AddCommand = (program: Command, terminal: Terminal) => void;
