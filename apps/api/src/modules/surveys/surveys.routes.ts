import type { Module } from '../../module';

export const surveysModule: Module = { name: 'surveys', handlers: [] };
