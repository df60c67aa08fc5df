import type { Module } from '../../module';

export const postsModule: Module = { name: 'posts', handlers: [] };
