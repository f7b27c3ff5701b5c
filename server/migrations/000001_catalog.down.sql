DROP TABLE exchange_rates, search_index_queue, store_outages, price_changes, product_aliases;
DROP VIEW current_offers;
DROP FUNCTION get_effective_price;
DROP TABLE offers, stores;
