import type { UseQueryResult } from '@tanstack/react-query';

import type { PagedList } from '@/api/paged-list';
import type {
  Catalog,
  Company,
  EnergyPrices,
  Product,
  ProductCategory,
  SubsidyProgram,
} from '@/core/catalog/types';

import { useStaffList, useStaffRecord, useStaffWrite } from './staff-data';

export function useProducts(filter: {
  category: ProductCategory | undefined;
  search: string;
}): PagedList<Product> {
  return useStaffList(['products', filter], (client, cursor) =>
    client.GET('/staff/products', { params: { query: { ...filter, cursor } } }),
  );
}

export function useProduct(id: string): UseQueryResult<Product> {
  return useStaffRecord(['product', id], (client) =>
    client.GET('/staff/products/{product_id}', { params: { path: { product_id: id } } }),
  );
}

export function usePrograms(): PagedList<SubsidyProgram> {
  return useStaffList(['programs'], (client, cursor) =>
    client.GET('/staff/subsidy-programs', { params: { query: { cursor } } }),
  );
}

export function useProgram(id: string): UseQueryResult<SubsidyProgram> {
  return useStaffRecord(['program', id], (client) =>
    client.GET('/staff/subsidy-programs/{program_id}', { params: { path: { program_id: id } } }),
  );
}

/** The catalog as the server has it now, for editing its company details or energy prices. */
export function useCurrentCatalog(): UseQueryResult<Catalog> {
  return useStaffRecord(['catalog'], (client) => client.GET('/catalog'));
}

type CatalogActions = {
  saveProduct(product: Product): Promise<unknown>;
  saveProgram(program: SubsidyProgram): Promise<unknown>;
  saveEnergyPrices(prices: EnergyPrices): Promise<unknown>;
  saveCompany(company: Company): Promise<unknown>;
  addStarterCatalog(): Promise<unknown>;
};

export function useCatalogActions(): CatalogActions {
  const write = useStaffWrite();

  return {
    saveProduct: (body) =>
      write((client) =>
        client.PUT('/staff/products/{product_id}', {
          params: { path: { product_id: body.id } },
          body,
        }),
      ),
    saveProgram: (body) =>
      write((client) =>
        client.PUT('/staff/subsidy-programs/{program_id}', {
          params: { path: { program_id: body.id } },
          body,
        }),
      ),
    saveEnergyPrices: (body) => write((client) => client.PUT('/staff/energy-prices', { body })),
    saveCompany: (body) => write((client) => client.PUT('/staff/company', { body })),
    addStarterCatalog: () => write((client) => client.POST('/staff/starter-catalog')),
  };
}
