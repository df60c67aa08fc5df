import type { Module } from '../../module';

export const programmesModule: Module = { name: 'programmes', handlers: [] };
