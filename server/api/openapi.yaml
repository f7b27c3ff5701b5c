openapi: 3.0.3
info:
  title: Pricehop catalogue API
  version: 1.0.0
  description: >-
    Read-only. No request carries user data, so every response is the same for
    all clients and any HTTP cache can serve it. Prices are integers in minor
    units (hundredths) and include the store's VAT.
paths:
  /stores:
    get:
      operationId: listStores
      summary: All stores, with their tax and delivery rules
      responses:
        '200':
          description: Active and inactive stores, ordered by id.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Store' }
        '429': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }
        '503': { $ref: '#/components/responses/Failure' }
  /categories:
    get:
      operationId: listCategories
      summary: Product categories
      responses:
        '200':
          description: Categories in display order.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Category' }
        '429': { $ref: '#/components/responses/Failure' }
  /rates:
    get:
      operationId: getRates
      summary: The newest exchange rates
      description: Responds with 404 RATES_NOT_FOUND before the first rates import.
      responses:
        '200':
          description: Units of each currency per euro.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExchangeRates' }
        '404': { $ref: '#/components/responses/Failure' }
        '429': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }
        '503': { $ref: '#/components/responses/Failure' }
  /products/by-barcode/{code}:
    get:
      operationId: getProductByBarcode
      summary: A product and its offers, by GTIN
      description: >-
        Responds with 400 INVALID_BARCODE for a wrong length or check digit, and
        with 404 PRODUCT_NOT_FOUND for an unknown or shop-internal code.
      parameters:
        - name: code
          in: path
          required: true
          description: GTIN-8, -12, -13 or -14, or ISBN-10. Spaces and dashes are ignored.
          schema: { type: string, maxLength: 32 }
      responses:
        '200': { $ref: '#/components/responses/ListingFound' }
        '400': { $ref: '#/components/responses/Failure' }
        '404': { $ref: '#/components/responses/Failure' }
        '429': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }
        '503': { $ref: '#/components/responses/Failure' }
  /products/{id}/offers:
    get:
      operationId: getProductOffers
      summary: A product and its offers, by id
      description: An id that was published before the product gained a GTIN returns the product under its current id.
      parameters:
        - $ref: '#/components/parameters/ProductId'
      responses:
        '200': { $ref: '#/components/responses/ListingFound' }
        '400': { $ref: '#/components/responses/Failure' }
        '404': { $ref: '#/components/responses/Failure' }
        '429': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }
        '503': { $ref: '#/components/responses/Failure' }
  /products/{id}/price-history:
    get:
      operationId: getPriceHistory
      summary: Up to a year of price changes per store
      description: Responds with 404 PRICE_HISTORY_DISABLED when the operator has turned history off.
      parameters:
        - $ref: '#/components/parameters/ProductId'
      responses:
        '200':
          description: One series for each active store that has listed the product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceHistory' }
        '400': { $ref: '#/components/responses/Failure' }
        '404': { $ref: '#/components/responses/Failure' }
        '429': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }
        '503': { $ref: '#/components/responses/Failure' }
  /search:
    get:
      operationId: searchProducts
      summary: Products by text, barcode or store link
      description: >-
        A query that starts with http:// or https:// is matched against the links
        of the stored offers and is never requested. Text is limited to 200 characters.
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 2048 }
        - name: page
          in: query
          description: One-based page number. A page has 20 items.
          schema: { type: integer, minimum: 1, maximum: 10, default: 1 }
      responses:
        '200':
          description: One page, most relevant first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchPage' }
        '400': { $ref: '#/components/responses/Failure' }
        '429': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }
        '503': { $ref: '#/components/responses/Failure' }
  /suggest:
    get:
      operationId: suggestQueries
      summary: Completions for a partial query
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: Up to 8 distinct completions; none for fewer than 2 characters.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Suggestions' }
        '400': { $ref: '#/components/responses/Failure' }
        '429': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }
        '503': { $ref: '#/components/responses/Failure' }
  /deals:
    get:
      operationId: listDeals
      summary: One group of a day's curated deals, with current offers
      parameters:
        - name: group
          in: query
          required: true
          schema: { $ref: '#/components/schemas/DealGroup' }
        - name: date
          in: query
          description: UTC day. The default is the newest curated day.
          schema: { type: string, format: date }
      responses:
        '200':
          description: Up to 120 deals by rank; none for a day that was not curated.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DealList' }
        '400': { $ref: '#/components/responses/Failure' }
        '429': { $ref: '#/components/responses/Failure' }
        '500': { $ref: '#/components/responses/Failure' }
        '503': { $ref: '#/components/responses/Failure' }
  /health:
    get:
      operationId: getHealth
      summary: Readiness
      responses:
        '200':
          description: The database is reachable.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '503': { $ref: '#/components/responses/Failure' }
components:
  parameters:
    ProductId:
      name: id
      in: path
      required: true
      schema: { type: string, pattern: '^[0-9]{1,19}$' }
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ListingFound:
      description: The product with one offer for each active store that has listed it.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Listing' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - INVALID_REQUEST
            - INVALID_BARCODE
            - PRODUCT_NOT_FOUND
            - RATES_NOT_FOUND
            - PRICE_HISTORY_DISABLED
            - ROUTE_NOT_FOUND
            - RATE_LIMITED
            - DATABASE_UNAVAILABLE
            - INTERNAL_ERROR
        message: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    Money:
      type: object
      required: [amount, currency]
      properties:
        amount: { type: integer, format: int64, description: Minor units. }
        currency: { type: string }
    Store:
      type: object
      required:
        - id
        - countryCode
        - currency
        - nameKey
        - affiliateTag
        - active
        - hasPriceHistory
        - adjustsVat
        - destinations
      properties:
        id: { type: string, example: uk }
        countryCode: { type: string, description: ISO 3166-1 alpha-2., example: GB }
        currency: { type: string, description: ISO 4217., example: GBP }
        nameKey: { type: string, example: countries.GB }
        affiliateTag: { type: string }
        active: { type: boolean }
        hasPriceHistory:
          type: boolean
          description: False when the operator has turned price history off.
        vatPercent:
          type: number
          format: double
          description: Standard VAT of the store's country. Absent when not configured.
        adjustsVat:
          type: boolean
          description: The store replaces its own VAT with the destination's at checkout.
        destinations:
          type: array
          description: One entry for each configured country. Nothing is known about other countries.
          items: { $ref: '#/components/schemas/Destination' }
    Destination:
      type: object
      required: [countryCode, vatPercent, delivers]
      properties:
        countryCode: { type: string }
        vatPercent: { type: number, format: double }
        delivers:
          type: boolean
          description: False when the store is configured as not delivering to this country.
        tariff: { $ref: '#/components/schemas/Tariff' }
        customs: { $ref: '#/components/schemas/Customs' }
    Tariff:
      type: object
      description: Delivery cost in minor units of the store's currency. Absent when unknown.
      required: [price]
      properties:
        price: { type: integer, format: int64 }
        freeFrom:
          type: integer
          format: int64
          description: Delivery is free at or above this store price.
    Customs:
      type: object
      description: >-
        Present when the parcel crosses a customs border. Duty is flatCharge up to
        threshold (the value before VAT), and unknown above it or without either field.
      properties:
        threshold: { $ref: '#/components/schemas/Money' }
        flatCharge: { $ref: '#/components/schemas/Money' }
    Category:
      type: object
      required: [id, nameKey, reducedVat]
      properties:
        id: { type: string, example: electronics }
        nameKey: { type: string, example: categories.electronics }
        reducedVat:
          type: boolean
          description: The category usually has a reduced VAT rate, so VAT is not adjusted.
    ExchangeRates:
      type: object
      required: [base, date, rates, fetchedAt]
      properties:
        base: { type: string, enum: [EUR] }
        date: { type: string, format: date }
        rates:
          type: object
          description: Includes EUR with the value 1.
          additionalProperties: { type: number, format: double }
        fetchedAt: { type: string, format: date-time }
    Product:
      type: object
      required: [id, barcode, title, titles, imageUrl, categoryId]
      properties:
        id: { type: string }
        barcode:
          type: string
          nullable: true
          description: The GTIN in the shortest of its 8-, 13- and 14-digit forms.
        title: { type: string }
        titles:
          type: object
          description: Titles by ISO 639-1 language code.
          additionalProperties: { type: string }
        imageUrl: { type: string, description: Empty when no feed has an image. }
        categoryId: { type: string }
    Offer:
      type: object
      required:
        - productId
        - storeId
        - price
        - currency
        - available
        - url
        - fetchedAt
        - validUntil
      properties:
        productId: { type: string }
        storeId: { type: string }
        price: { type: integer, format: int64, description: The effective price in minor units. }
        currency: { type: string }
        available: { type: boolean }
        url: { type: string, description: Carries the store's affiliate tag. }
        fetchedAt:
          type: string
          format: date-time
          description: When the store's feed was last confirmed.
        validUntil:
          type: string
          format: date-time
          description: The next sale boundary or the expiry of the confirmation, whichever is first.
        shipping:
          type: object
          description: The feed's delivery cost by country code, in minor units of the offer's currency.
          additionalProperties: { type: integer, format: int64 }
          x-go-type-skip-optional-pointer: true
    Listing:
      type: object
      required: [product, offers]
      properties:
        product: { $ref: '#/components/schemas/Product' }
        offers:
          type: array
          items: { $ref: '#/components/schemas/Offer' }
    SearchPage:
      type: object
      required: [items, nextPage]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Listing' }
        nextPage: { type: integer, nullable: true }
    Suggestions:
      type: object
      required: [suggestions]
      properties:
        suggestions:
          type: array
          maxItems: 8
          items: { type: string }
    DealGroup:
      type: string
      enum: [hot, savings, gems]
    Deal:
      type: object
      required: [productId, group, categoryId, date, rank]
      properties:
        productId: { type: string }
        group: { $ref: '#/components/schemas/DealGroup' }
        categoryId: { type: string }
        date: { type: string, format: date }
        rank: { type: integer, minimum: 1 }
        drop: { $ref: '#/components/schemas/PriceDrop' }
    PriceDrop:
      type: object
      description: Present on a Hot Deal that rests on price history.
      required: [storeId, previousPrice]
      properties:
        storeId: { type: string }
        previousPrice:
          type: integer
          format: int64
          description: The store's lowest price in the 30 days before the drop, in minor units of its currency.
    DealListing:
      type: object
      required: [deal, product, offers]
      properties:
        deal: { $ref: '#/components/schemas/Deal' }
        product: { $ref: '#/components/schemas/Product' }
        offers:
          type: array
          items: { $ref: '#/components/schemas/Offer' }
    DealList:
      type: object
      required: [date, items]
      properties:
        date: { type: string, format: date }
        items:
          type: array
          maxItems: 120
          items: { $ref: '#/components/schemas/DealListing' }
    PriceHistory:
      type: object
      required: [productId, series]
      properties:
        productId: { type: string }
        series:
          type: array
          items: { $ref: '#/components/schemas/PriceSeries' }
    PriceSeries:
      type: object
      required: [storeId, currency, points]
      properties:
        storeId: { type: string }
        currency: { type: string }
        points:
          type: array
          description: Oldest first. Each price holds until the next point, and the last until now.
          items: { $ref: '#/components/schemas/PricePoint' }
    PricePoint:
      type: object
      required: [at, price]
      properties:
        at: { type: string, format: date-time }
        price:
          type: integer
          format: int64
          nullable: true
          description: Minor units, or null while the offer was not available.
