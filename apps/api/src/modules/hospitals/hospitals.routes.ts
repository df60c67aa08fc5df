import type { Module } from '../../module';

export const hospitalsModule: Module = { name: 'hospitals', handlers: [] };
