import type { Module } from '../../module';

export const genesModule: Module = { name: 'genes', handlers: [] };
