import type { Module } from '../../module';

export const moderationModule: Module = { name: 'moderation', handlers: [] };
