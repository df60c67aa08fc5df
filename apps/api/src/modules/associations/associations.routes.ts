import type { Module } from '../../module';

export const associationsModule: Module = { name: 'associations', handlers: [] };
