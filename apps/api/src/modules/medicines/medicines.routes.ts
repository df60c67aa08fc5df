import type { Module } from '../../module';

export const medicinesModule: Module = { name: 'medicines', handlers: [] };
