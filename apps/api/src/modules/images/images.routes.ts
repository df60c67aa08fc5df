import type { Module } from '../../module';

export const imagesModule: Module = { name: 'images', handlers: [] };
