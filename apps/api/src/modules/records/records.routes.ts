import type { Module } from '../../module';

export const recordsModule: Module = { name: 'records', handlers: [] };
