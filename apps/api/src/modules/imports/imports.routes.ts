import type { Module } from '../../module';

export const importsModule: Module = { name: 'imports', handlers: [] };
