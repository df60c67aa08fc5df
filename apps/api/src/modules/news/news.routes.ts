import type { Module } from '../../module';

export const newsModule: Module = { name: 'news', handlers: [] };
