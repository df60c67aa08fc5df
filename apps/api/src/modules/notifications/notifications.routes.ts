import type { Module } from '../../module';

export const notificationsModule: Module = { name: 'notifications', handlers: [] };
