import type { Module } from '../../module';

export const sharesModule: Module = { name: 'shares', handlers: [] };
