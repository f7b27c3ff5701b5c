DROP TRIGGER stores_search_changed ON stores;
DROP FUNCTION queue_store_products;
DROP TABLE search_phrases, search_words, search_postings, search_documents;
