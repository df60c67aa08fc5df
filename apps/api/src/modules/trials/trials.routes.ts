import type { Module } from '../../module';

export const trialsModule: Module = { name: 'trials', handlers: [] };
