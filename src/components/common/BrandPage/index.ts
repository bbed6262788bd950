export * from './BrandPage';
